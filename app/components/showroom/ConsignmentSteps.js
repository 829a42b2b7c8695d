import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Handshake from 'lucide-react-native/icons/handshake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Notice, PageIntro } from '../base';
import { StepList } from '../dealer/StepList';

const STEP_ICONS = { review: ClipboardCheck, show: Sparkles, sell: Handshake };

export function ConsignmentSteps({ currentIndex }) {
  return (
    <StepList
      translationKey="dealer.consignment.steps"
      icons={STEP_ICONS}
      currentIndex={currentIndex}
    />
  );
}

/** What a seller reads before requesting. */
export function ConsignmentIntro() {
  const { t } = useTranslation();
  return (
    <>
      <PageIntro
        title={t('dealer.consignment.introTitle')}
        message={t('dealer.consignment.introMessage')}
      />
      <ConsignmentSteps />
      <Notice message={t('dealer.consignment.consequence')} />
    </>
  );
}
