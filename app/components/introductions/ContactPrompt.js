import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useChangeIntroductionStatus } from '../../hooks/introductions';
import { Button, Notice } from '../base';

/** The first thing to do in a pending introduction. */
export function ContactPrompt({ introduction }) {
  const { t } = useTranslation();
  const toast = useToast();
  const statusChange = useChangeIntroductionStatus(introduction.id);
  const audience = introduction.role === 'operator' ? 'operator' : 'party';

  function markContacted() {
    statusChange
      .mutateAsync('contacted')
      .then(() => toast.showSuccess(t('deals.introduction.markedContacted')), toast.showError);
  }

  return (
    <Notice tone="brand" message={t(`deals.introduction.contactPrompt.${audience}`)}>
      <Button
        variant="outlined"
        isCompact
        label={t(`deals.introduction.markContacted.${audience}`)}
        isLoading={statusChange.isPending}
        onPress={markContacted}
      />
    </Notice>
  );
}
