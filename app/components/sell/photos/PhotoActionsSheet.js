import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { movePhoto, removePhoto, updatePhoto } from '../../../domain/listingPhotos';
import { getErrorText } from '../../../i18n/errorText';
import { ListGroup, ListRow } from '../../base';
import { Sheet } from '../../feedback';

export function PhotoActionsSheet({ photos, uri, changePhotos, onClose }) {
  const { t } = useTranslation();
  const index = photos.findIndex((photo) => photo.uri === uri);
  const errorCode = photos[index]?.errorCode;
  const createMove = (newIndex) => (current) => movePhoto(current, uri, newIndex);
  const actions = [
    errorCode && {
      icon: RotateCw,
      title: t('sell.photos.uploadAgain'),
      subtitle: getErrorText({ code: errorCode }),
      transform: (current) => updatePhoto(current, uri, { errorCode: null }),
    },
    index > 0 && { icon: Star, title: t('sell.photos.makeCover'), transform: createMove(0) },
    index > 1 && {
      icon: ArrowLeft,
      title: t('sell.photos.moveEarlier'),
      transform: createMove(index - 1),
    },
    index < photos.length - 1 && {
      icon: ArrowRight,
      title: t('sell.photos.moveLater'),
      transform: createMove(index + 1),
    },
    {
      icon: Trash,
      tone: 'error',
      title: t('sell.photos.remove'),
      transform: (current) => removePhoto(current, uri),
    },
  ].filter(Boolean);

  function applyChange(transform) {
    onClose();
    changePhotos(transform);
  }

  return (
    <Sheet title={t('sell.photos.number', { number: index + 1 })} onClose={onClose}>
      <ListGroup>
        {actions.map(({ transform, ...row }) => (
          <ListRow
            key={row.title}
            hasChevron={false}
            onPress={() => applyChange(transform)}
            {...row}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
