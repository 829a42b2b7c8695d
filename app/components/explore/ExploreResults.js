import { useScrollToTop } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../design-system/tokens';
import { useExploreListings, useLiveListingWindow } from '../../hooks/explore';
import { Column } from '../base';
import { Banner } from '../listings/Banner';
import { ListingList } from './ListingList';

const PROTECTION_BANNER = <ProtectionBanner />;

/**
 * The listings that match `params`. It owns their query, so that a new page or a live bid does not
 * render the screen's header, `chips` or `sortHeader` again.
 */
export function ExploreResults({ params, chips, sortHeader, empty }) {
  const listings = useExploreListings(params);
  const trackViewableItems = useLiveListingWindow(listings.data);

  const listRef = useRef(null);
  const serializedParams = JSON.stringify(params);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [serializedParams]);

  return (
    <ListingList
      ref={listRef}
      query={listings}
      header={
        <Column gap="xs">
          {chips}
          {listings.data?.length !== 0 && sortHeader}
        </Column>
      }
      ListHeaderComponentStyle={styles.header}
      empty={empty}
      banner={PROTECTION_BANNER}
      onViewableItemsChanged={trackViewableItems}
    />
  );
}

function ProtectionBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      icon={ShieldCheck}
      title={t('explore.protectionTitle')}
      message={t('explore.protectionMessage')}
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.sm } });
