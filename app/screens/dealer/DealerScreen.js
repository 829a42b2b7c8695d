import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NotificationBell } from '../../components/account/NotificationBell';
import { DealerVehicleList } from '../../components/dealer/DealerVehicleList';
import { FirmOfferList } from '../../components/dealer/FirmOfferList';
import { Screen, TabHeader } from '../../components/navigation';
import { SectionChips } from '../../components/navigation/SectionChips';
import { spacing } from '../../design-system/tokens';
import { useListingSearch } from '../../hooks/listingSearch';

export function DealerScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState('vehicles');
  const listingSearch = useListingSearch();
  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title={t('common.tabs.Dealer')} trailing={<NotificationBell />} />}
    >
      <View style={styles.sections}>
        <SectionChips
          labels={t('dealer.tab.sections', { returnObjects: true })}
          section={section}
          onSelect={setSection}
        />
      </View>
      {section === 'vehicles' ? (
        <DealerVehicleList listingSearch={listingSearch} />
      ) : (
        <FirmOfferList
          key={section}
          status={section}
          onViewVehicles={() => setSection('vehicles')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
