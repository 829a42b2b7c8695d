import Landmark from 'lucide-react-native/icons/landmark';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { formatTaxId, PARTNER_KINDS, partnerApplicationSchema } from '../../domain/partners';
import { useValidatedForm } from '../../hooks/forms';
import { useSubmitPartnerApplication } from '../../hooks/partners';
import { Button, Notice, PageIntro } from '../base';
import { CityField } from '../catalog/CatalogFields';
import { DiscardChangesGuard, OptionCardsField, TextField } from '../forms';
import { Screen } from '../navigation';

const KIND_ICONS = { dealer: Store, lender: Landmark };

/** A `rejectedApplication` fills the fields, so that the applicant corrects it. */
export function PartnerApplicationForm({ user, rejectedApplication }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { notifications } = useDevice();
  const submitApplication = useSubmitPartnerApplication();
  const { control, ...form } = useValidatedForm({
    schema: partnerApplicationSchema,
    defaultValues: rejectedApplication
      ? { ...rejectedApplication, tax_id: formatTaxId(rejectedApplication.tax_id) }
      : { kind: 'dealer', company_name: '', tax_id: '', city: user.city, message: '' },
  });

  const sendApplication = form.submitWith(async (application) => {
    await submitApplication.mutateAsync(application);
    toast.showSuccess(t('moderation.apply.sent'));
    notifications.register();
  });

  return (
    <Screen
      title={t('moderation.apply.screenTitle')}
      footer={
        <Button
          label={t('moderation.apply.submit')}
          isLoading={form.isSubmitting}
          onPress={sendApplication}
        />
      }
    >
      {rejectedApplication ? (
        <Notice
          tone="error"
          title={t('moderation.apply.rejectedTitle')}
          message={t('moderation.apply.rejectedMessage', {
            reason: rejectedApplication.decision_reason,
          })}
        />
      ) : (
        <PageIntro title={t('moderation.apply.title')} message={t('moderation.apply.message')} />
      )}
      <OptionCardsField
        control={control}
        name="kind"
        label={t('moderation.application.kind')}
        options={PARTNER_KINDS.map((kind) => ({
          value: kind,
          icon: KIND_ICONS[kind],
          title: t(`moderation.kinds.${kind}`),
          message: t(`moderation.apply.benefits.${kind}`),
        }))}
      />
      <TextField
        control={control}
        name="company_name"
        label={t('moderation.apply.companyName')}
        hint={t('moderation.apply.companyNameHint')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="tax_id"
        label={t('common.idTypes.NIT')}
        inputMode="numeric"
      />
      <CityField control={control} name="city" />
      <TextField
        control={control}
        name="message"
        label={t('moderation.apply.about')}
        hint={t('moderation.apply.aboutHint')}
        multiline
      />
      <DiscardChangesGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}
