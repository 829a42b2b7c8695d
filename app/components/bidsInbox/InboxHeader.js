import CirclePause from 'lucide-react-native/icons/circle-pause';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';

import { useIsLive } from '../../context/LiveContext';
import { formatPesos } from '../../domain/money';
import { Column, Notice, SectionHeader, Tag } from '../base';
import { VehicleRow } from '../listings/VehicleRow';

/** `listing` is undefined until it loads. */
export function InboxHeader({ listing, bidsQuery }) {
  const { t } = useTranslation();
  const isLive = useIsLive();
  const bidderCount = bidsQuery.data?.length ?? 0;
  const countKey = bidsQuery.hasNextPage ? 'bidderCountWithMore' : 'bidderCount';
  const isTakingBids = listing?.status === 'active';

  return (
    <Column gap="lg">
      {Boolean(listing?.published_at) && (
        <VehicleRow
          vehicle={listing}
          subtitle={[
            t('deals.inbox.askingPrice', { price: formatPesos(listing.asking_price) }),
            t('deals.inbox.daysLive', { count: listing.days_live }),
          ].join(' · ')}
        />
      )}
      {bidderCount > 0 && listing?.status === 'paused' && (
        <Notice icon={CirclePause} message={t('deals.inbox.pausedNote')} />
      )}
      {bidderCount > 0 && (
        <SectionHeader
          title={t(`deals.inbox.${countKey}`, { count: bidderCount })}
          trailing={
            isLive &&
            isTakingBids && <Tag icon={Radio} tone="brand" label={t('deals.inbox.live')} />
          }
        />
      )}
    </Column>
  );
}
