import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FlatGrid } from 'react-native-super-grid';

import { Button, IconButton } from '../../components/base';
import { EmptyState, PagedList } from '../../components/feedback';
import { Banner } from '../../components/listings/Banner';
import { Header, Screen } from '../../components/navigation';
import { ShowroomSkeleton, ShowroomTile } from '../../components/showroom/ShowroomTile';
import { useSession } from '../../context/SessionContext';
import { spacing } from '../../design-system/tokens';
import { useShowroom } from '../../hooks/consignments';
import { openRoute } from '../../navigation/openRoute';

const MIN_TILE_WIDTH = 130;

export function ShowroomScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { user } = useSession();
  const query = useShowroom();
  const inquiriesButton = user && (
    <IconButton
      icon={MessagesSquare}
      label={t('dealer.inquiry.title')}
      onPress={() => navigation.navigate('MyInquiries', undefined, { pop: true })}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('dealer.showroom.title')} trailing={inquiriesButton} />}
    >
      <PagedList
        query={query}
        ListComponent={FlatGrid}
        itemDimension={MIN_TILE_WIDTH}
        spacing={spacing.md}
        adjustGridToStyles
        style={styles.grid}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        ListHeaderComponentStyle={styles.header}
        header={
          <Banner
            icon={Sparkles}
            title={t('dealer.showroom.bannerTitle')}
            message={t('dealer.showroom.bannerMessage')}
          />
        }
        renderItem={({ item }) => <ShowroomTile listing={item.listing} />}
        skeleton={<ShowroomSkeleton />}
        empty={
          <EmptyState
            icon={Sparkles}
            title={t('dealer.showroom.emptyTitle')}
            message={t('dealer.showroom.emptyMessage')}
            actionLabel={t('dealer.showroom.explore')}
            onAction={() => openRoute(navigation, 'Explore')}
          />
        }
        footer={
          <Button
            variant="link"
            label={t('dealer.showroom.sellWithUs')}
            onPress={() => navigation.navigate('ConsignmentInfo', undefined, { pop: true })}
          />
        }
      />
    </Screen>
  );
}

// The grid puts its spacing on the outer edges too, so the padding only completes the gutter.
const styles = StyleSheet.create({
  grid: { paddingTop: 0 },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter - spacing.md },
  header: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
});
