import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, PageIntro } from '../../components/base';
import { DiscardChangesGuard, OptionCardsField, TextField } from '../../components/forms';
import { Screen } from '../../components/navigation';
import { REPORT_CATEGORY_ICONS } from '../../components/reports/categoryIcons';
import { ReportReceipt } from '../../components/reports/ReportReceipt';
import { REPORT_CATEGORIES, reportSchema } from '../../domain/reports';
import { useValidatedForm } from '../../hooks/forms';
import { useReportListing } from '../../hooks/reports';

export function ReportListingScreen({ route }) {
  const { t } = useTranslation();
  const { listingId } = route.params;
  const submission = useReportListing();
  const { control, ...form } = useValidatedForm({
    schema: reportSchema,
    defaultValues: { category: null, details: '' },
  });
  const [selectedCategory, details] = useWatch({ control, name: ['category', 'details'] });
  const areDetailsRequired = selectedCategory === 'other';
  const sendReport = form.submitWith((report) => submission.mutateAsync({ listingId, ...report }));

  if (submission.isSuccess) {
    return (
      <ReportReceipt
        screenTitle={t('moderation.report.screenTitle')}
        title={t('moderation.report.sentTitle')}
        message={t('moderation.report.sentMessage')}
      />
    );
  }
  return (
    <Screen
      title={t('moderation.report.screenTitle')}
      footer={
        <Button
          label={t('moderation.report.submit')}
          isLoading={form.isSubmitting}
          onPress={sendReport}
        />
      }
    >
      <PageIntro title={t('moderation.report.title')} message={t('moderation.report.message')} />
      <OptionCardsField
        control={control}
        name="category"
        label={t('moderation.report.title')}
        options={REPORT_CATEGORIES.map((category) => ({
          value: category,
          icon: REPORT_CATEGORY_ICONS[category],
          title: t(`moderation.categories.${category}`),
          message: t(`moderation.report.examples.${category}`),
        }))}
      />
      <TextField
        control={control}
        name="details"
        label={t(`moderation.report.${areDetailsRequired ? 'details' : 'optionalDetails'}`)}
        multiline
      />
      <DiscardChangesGuard hasChanges={details !== ''} />
    </Screen>
  );
}
