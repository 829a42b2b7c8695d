import ChartLine from 'lucide-react-native/icons/chart-no-axes-combined';
import FilePen from 'lucide-react-native/icons/file-pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow, SectionHeader } from '../../components/base';
import { PagedList, Sheet } from '../../components/feedback';
import { Screen, TabHeader } from '../../components/navigation';
import { DeleteListingSheet } from '../../components/sell/DeleteListingSheet';
import { ListingActions } from '../../components/sell/ListingActions';
import { MyListingCard } from '../../components/sell/MyListingCard';
import { SellIntro } from '../../components/sell/SellIntro';
import { useSession } from '../../context/SessionContext';
import { useRequireMember } from '../../context/SignInContext';
import { useMyListings, useUnfinishedListing } from '../../hooks/myListings';

export function SellScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const requireMember = useRequireMember();
  const listings = useMyListings();
  const [selectedListing, setSelectedListing] = useState(null);

  const openForm = () => requireMember(() => navigation.navigate('VehicleForm'));
  const shortcuts = <Shortcuts navigation={navigation} onContinue={openForm} />;

  if (!user || listings.data?.length === 0) {
    return (
      <Screen
        header={<TabHeader title={t('common.tabs.Sell')} />}
        footer={<Button label={t('sell.intro.action')} onPress={openForm} />}
        gap="md"
        onRefresh={user ? listings.refetch : undefined}
      >
        <SellIntro />
        {shortcuts}
      </Screen>
    );
  }

  const publishButton = (
    <Button isCompact icon={Plus} label={t('sell.publish')} onPress={openForm} />
  );
  return (
    <Screen
      header={<TabHeader title={t('common.tabs.Sell')} trailing={publishButton} />}
      isScrollable={false}
    >
      <PagedList
        query={listings}
        header={
          <>
            {shortcuts}
            <SectionHeader title={t('sell.myListings')} />
          </>
        }
        renderItem={({ item }) => (
          <MyListingCard
            listing={item}
            navigation={navigation}
            onOpenActions={setSelectedListing}
          />
        )}
      />
      {selectedListing && (
        <ActionSheets
          listing={selectedListing}
          navigation={navigation}
          onClose={() => setSelectedListing(null)}
        />
      )}
    </Screen>
  );
}

function Shortcuts({ navigation, onContinue }) {
  const { t } = useTranslation();
  const { value: unfinishedValues } = useUnfinishedListing();
  return (
    <ListGroup>
      {Boolean(unfinishedValues?.plate) && (
        <ListRow
          icon={FilePen}
          tone="warning"
          title={t('sell.continueUnfinished')}
          subtitle={[unfinishedValues.plate, unfinishedValues.model?.name]
            .filter(Boolean)
            .join(' · ')}
          onPress={onContinue}
        />
      )}
      <ListRow
        icon={ChartLine}
        title={t('sell.tool.shortcutTitle')}
        subtitle={t('sell.tool.shortcutHint')}
        onPress={() => navigation.navigate('PriceTool')}
      />
    </ListGroup>
  );
}

function ActionSheets({ listing, navigation, onClose }) {
  const [isDeleting, setIsDeleting] = useState(false);
  if (isDeleting) return <DeleteListingSheet listing={listing} onClose={onClose} />;
  return (
    <Sheet title={listing.title} onClose={onClose}>
      <ListingActions
        listing={listing}
        navigation={navigation}
        onDelete={() => setIsDeleting(true)}
        onDone={onClose}
      />
    </Sheet>
  );
}
