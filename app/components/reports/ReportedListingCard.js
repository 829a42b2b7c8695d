import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RUNT_URL } from '../../config/links';
import { radii, spacing } from '../../design-system/tokens';
import { formatPesos } from '../../domain/money';
import { formatKm } from '../../domain/numbers';
import { useOpenLink } from '../../hooks/links';
import {
  Button,
  Caption,
  Card,
  Column,
  DetailRow,
  Divider,
  Photo,
  PlateBadge,
  Row,
  Text,
} from '../base';

/** Everything that the operator needs of a listing, also when it is paused or taken down. */
export function ReportedListingCard({ listing }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Card>
      <Row>
        <Column flex={1}>
          <Text variant="bodyStrong">{listing.title}</Text>
          <Caption>{`${formatKm(listing.km)} · ${listing.city_name}`}</Caption>
        </Column>
        <PlateBadge plate={listing.plate} />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.photoStrip}
        contentContainerStyle={styles.photos}
      >
        {listing.photos.map(({ thumbnail_url: url }) => (
          <Photo key={url} url={url} label={listing.title} style={styles.photo} />
        ))}
      </ScrollView>
      {Boolean(listing.description) && <Caption>{listing.description}</Caption>}
      <Divider />
      <DetailRow label={t('moderation.review.price')} value={formatPesos(listing.asking_price)} />
      {listing.guide_price !== null && (
        <DetailRow
          label={t('moderation.review.guidePrice')}
          value={formatPesos(listing.guide_price)}
        />
      )}
      <DetailRow
        label={t('moderation.review.listingStatus')}
        value={t(`moderation.review.listingStatuses.${listing.status}`)}
      />
      <DetailRow label={t('moderation.review.openReports')} value={listing.open_report_count} />
      <Button
        label={t('moderation.review.openRunt')}
        icon={ExternalLink}
        variant="secondary"
        isCompact
        onPress={() => openLink(RUNT_URL)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  photoStrip: { marginHorizontal: -spacing.lg },
  photos: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  photo: { flexGrow: 1, width: 240, height: 170, borderRadius: radii.control },
});
