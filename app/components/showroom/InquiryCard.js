import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../design-system/tokens';
import { formatTimeAgo } from '../../i18n/dates';
import { ContactRow } from '../account/ContactRow';
import { Caption, Card, Column, Divider, Text } from '../base';
import { VehicleLink } from '../listings/VehicleLink';

/** The operator's rows also have `author`. `children` stand where the answer is still missing. */
export function InquiryCard({ inquiry, children }) {
  const { t } = useTranslation();
  return (
    <Card testID="card">
      <VehicleLink listing={inquiry.listing} />
      <Divider />
      {inquiry.author && <ContactRow contact={inquiry.author} subject={inquiry.listing.title} />}
      <Column>
        <Text selectable>{inquiry.message}</Text>
        <Caption>{formatTimeAgo(inquiry.created_at)}</Caption>
      </Column>
      {inquiry.answered_at ? (
        <Column gap="xs" style={styles.answer}>
          <Text variant="captionStrong" color="link">
            {`${t('dealer.inquiry.answeredBy')} · ${formatTimeAgo(inquiry.answered_at)}`}
          </Text>
          <Text selectable>{inquiry.answer}</Text>
        </Column>
      ) : (
        children
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.brandTint },
});
