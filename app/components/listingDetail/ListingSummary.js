import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { formatPesos } from '../../domain/money';
import { formatTimeAgo } from '../../i18n/dates';
import { Caption, Column, Heading, Row, Tag, Text } from '../base';
import { PriceRatingTag } from '../explore/PriceRatingTag';

export function ListingSummary({ listing }) {
  const { t } = useTranslation();
  const details = [
    listing.city_name,
    t('explore.detail.plateEndsIn', { digit: listing.plate_last_digit }),
    formatTimeAgo(listing.published_at),
  ];
  return (
    <Column gap="sm">
      <Column gap="xs" align="flex-start">
        {listing.is_in_showroom && (
          <Tag tone="brand" icon={Sparkles} label={t('explore.showroom')} />
        )}
        <Heading>{listing.title}</Heading>
        <Caption>{details.join(' · ')}</Caption>
      </Column>
      <Row gap="xs" wrap justify="space-between">
        <Text variant="display">{formatPesos(listing.asking_price)}</Text>
        {listing.status === 'active' ? (
          <PriceRatingTag rating={listing.price_rating} />
        ) : (
          <Tag label={t(`explore.statuses.${listing.status}`)} />
        )}
      </Row>
    </Column>
  );
}
