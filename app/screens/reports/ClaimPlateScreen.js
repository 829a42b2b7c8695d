import FileSearch from 'lucide-react-native/icons/file-search';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow, PageIntro, PlateBadge, Row } from '../../components/base';
import { DiscardChangesGuard, TextField } from '../../components/forms';
import { Screen } from '../../components/navigation';
import { ReportReceipt } from '../../components/reports/ReportReceipt';
import { plateClaimSchema } from '../../domain/reports';
import { useValidatedForm } from '../../hooks/forms';
import { useClaimPlate } from '../../hooks/reports';

export function ClaimPlateScreen({ route }) {
  const { t } = useTranslation();
  const { plate } = route.params;
  const submission = useClaimPlate();
  const { control, ...form } = useValidatedForm({
    schema: plateClaimSchema,
    defaultValues: { details: '' },
  });
  const sendClaim = form.submitWith(({ details }) => submission.mutateAsync({ plate, details }));

  if (submission.isSuccess) {
    return (
      <ReportReceipt
        screenTitle={t('moderation.claim.screenTitle')}
        title={t('moderation.claim.sentTitle')}
        message={t('moderation.claim.sentMessage', { plate })}
      />
    );
  }
  return (
    <Screen
      title={t('moderation.claim.screenTitle')}
      footer={
        <Button
          label={t('moderation.claim.submit')}
          isLoading={form.isSubmitting}
          onPress={sendClaim}
        />
      }
    >
      <Row>
        <PlateBadge plate={plate} />
      </Row>
      <PageIntro title={t('moderation.claim.title')} message={t('moderation.claim.message')} />
      <TextField
        control={control}
        name="details"
        label={t('moderation.claim.details')}
        hint={t('moderation.claim.detailsHint')}
        multiline
      />
      <ListGroup>
        <ListRow
          icon={FileSearch}
          title={t('moderation.claim.reviewTitle')}
          subtitle={t('moderation.claim.reviewMessage')}
        />
        <ListRow
          icon={Lock}
          title={t('moderation.claim.privacyTitle')}
          subtitle={t('moderation.claim.privacyMessage')}
        />
      </ListGroup>
      <DiscardChangesGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}
