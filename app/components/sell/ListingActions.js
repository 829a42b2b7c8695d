import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useToast } from '../../context/ToastContext';
import { colors } from '../../design-system/tokens';
import { isEditable, isForSale } from '../../domain/myListing';
import { useSetListingPaused } from '../../hooks/myListings';
import { ListGroup, ListRow } from '../base';

/** Edit, pause or resume, and delete. `onDone` runs after any action but delete. */
export function ListingActions({ listing, navigation, title, onDelete, onDone }) {
  const { t } = useTranslation();
  const toast = useToast();
  const setPaused = useSetListingPaused();
  const isPaused = listing.status === 'paused';

  function openForm(step) {
    onDone?.();
    navigation.navigate('VehicleForm', { listingId: listing.id, step });
  }

  async function togglePause() {
    try {
      await setPaused.mutateAsync({ listingId: listing.id, isPaused: !isPaused });
      toast.showSuccess(t(isPaused ? 'sell.resumed' : 'sell.paused'));
    } catch (error) {
      toast.showError(error);
    }
    onDone?.();
  }

  return (
    <ListGroup title={title}>
      {isEditable(listing) && (
        <ListRow icon={Pencil} title={t('sell.edit')} onPress={() => openForm('plate')} />
      )}
      {isForSale(listing) && (
        <ListRow icon={Tag} title={t('sell.changePrice')} onPress={() => openForm('price')} />
      )}
      {isForSale(listing) && (
        <ListRow
          icon={isPaused ? Play : Pause}
          title={t(isPaused ? 'sell.resume' : 'sell.pause')}
          subtitle={t(isPaused ? 'sell.resumeHint' : 'sell.pauseHint')}
          trailing={setPaused.isPending && <ActivityIndicator aria-hidden color={colors.brand} />}
          hasChevron={false}
          disabled={setPaused.isPending}
          onPress={togglePause}
        />
      )}
      <ListRow
        icon={Trash}
        tone="error"
        title={t('sell.delete')}
        hasChevron={false}
        onPress={onDelete}
      />
    </ListGroup>
  );
}
