import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { STEPS } from '../../domain/documents/schemas';
import { useDocumentForm } from '../../hooks/documentForm';
import { useGenerateDocumentSet } from '../../hooks/documents';
import { Button, IconButton, PageIntro, StepProgress } from '../base';
import { Header, Screen } from '../navigation';
import { AgentStep } from './steps/AgentStep';
import { PartyStep } from './steps/PartyStep';
import { PlateStep } from './steps/PlateStep';
import { ReviewStep } from './steps/ReviewStep';
import { TermsStep } from './steps/TermsStep';
import { VehicleStep } from './steps/VehicleStep';

const STEP_COMPONENTS = {
  plate: PlateStep,
  seller: PartyStep,
  buyer: PartyStep,
  vehicle: VehicleStep,
  terms: TermsStep,
  agent: AgentStep,
  review: ReviewStep,
};

/** With `previousSet`, generating replaces that set. */
export function DocumentForm({ previousSet, ...formOptions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { crashReporter } = useDevice();
  const generateSet = useGenerateDocumentSet();
  const { form, step, stepIndex, goBack, continueForm, editStep, discardDraft } = useDocumentForm({
    ...formOptions,
    isCorrection: Boolean(previousSet),
  });
  const Step = STEP_COMPONENTS[step];

  const generateDocuments = form.submitWith(async (details) => {
    try {
      const documentSet = await generateSet(details, previousSet);
      await discardDraft();
      toast.showSuccess(t('documents.generated'));
      navigation.popTo('DocumentSet', { documentSetId: documentSet.id });
    } catch (error) {
      crashReporter.recordError(error);
      toast.showError(t('documents.generationFailed'));
    }
  });

  return (
    <Screen
      header={
        <>
          <Header
            title={t(previousSet ? 'documents.correct' : 'documents.formTitle')}
            onBack={goBack}
            trailing={
              <IconButton
                icon={X}
                label={t('documents.saveAndExit')}
                onPress={() => navigation.pop()}
              />
            }
          />
          <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />
        </>
      }
      offlineMessage={t('documents.offlineForm')}
      scrollKey={step}
      footer={
        step === 'review' ? (
          <Button
            icon={FileText}
            label={t('documents.generate')}
            isLoading={form.isSubmitting}
            onPress={generateDocuments}
          />
        ) : (
          <Button label={t('common.continue')} onPress={continueForm} />
        )
      }
    >
      <PageIntro
        title={t(`documents.steps.${step}.title`)}
        message={t(`documents.steps.${step}.message`)}
      />
      <Step form={form} step={step} onEdit={editStep} />
    </Screen>
  );
}
