import { useTranslation } from 'react-i18next';

import { getDisplayStatus } from '../../domain/myListing';
import { Tag } from '../base';

const STATUS_TONES = {
  draft: 'warning',
  active: 'success',
  showroom: 'success',
  paused: 'neutral',
  offerAccepted: 'brand',
  introductionFailed: 'warning',
  sold: 'neutral',
  withdrawn: 'error',
};

export function ListingStatusTag({ listing, style }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(listing);
  return <Tag label={t(`sell.statuses.${status}`)} tone={STATUS_TONES[status]} style={style} />;
}
