import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDevice } from '../../../context/DeviceContext';
import { useToast } from '../../../context/ToastContext';
import { colors, spacing } from '../../../design-system/tokens';
import { MAX_PHOTO_COUNT } from '../../../domain/listingPhotos';
import { usePhotoAccess } from '../../../hooks/photoAccess';
import { Button, Card, IconWell, Notice, Row, Text } from '../../base';
import { CameraModal } from './CameraModal';

/** The camera and gallery buttons. A denied source is replaced by a link to the settings. */
export function PhotoSources({ photoCount, onAdd }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { photos: photoAdapter } = useDevice();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const sources = [
    {
      name: 'camera',
      icon: Camera,
      ...usePhotoAccess('camera'),
      open: () => setIsCameraOpen(true),
    },
    { name: 'gallery', icon: Images, ...usePhotoAccess('gallery'), open: pickImages },
  ];
  const allowedSources = sources.filter((source) => !source.isDenied);
  const deniedSources = sources.filter((source) => source.isDenied);

  async function pickImages() {
    const remainingCount = MAX_PHOTO_COUNT - photoCount;
    const uris = await photoAdapter.pickImages(remainingCount);
    if (uris.length > remainingCount)
      toast.showError(t('sell.photos.limit', { max: MAX_PHOTO_COUNT }));
    onAdd(uris);
  }

  async function openSource(source) {
    try {
      if (await source.requestAccess()) await source.open();
    } catch {
      toast.showError(t(`sell.photos.${source.name}Failed`));
    }
  }

  return (
    <>
      {photoCount < MAX_PHOTO_COUNT && allowedSources.length > 0 && (
        <Row align="stretch">
          {allowedSources.map((source) => (
            <SourceButton
              key={source.name}
              icon={source.icon}
              label={t(`sell.photos.${source.name}`)}
              isLarge={photoCount === 0}
              onPress={() => openSource(source)}
            />
          ))}
        </Row>
      )}
      {deniedSources.map(({ name, openSettings }) => (
        <Notice key={name} tone="warning" icon={Lock} message={t(`sell.photos.${name}Denied`)}>
          <Button
            variant="link"
            isCompact
            label={t('sell.photos.openSettings')}
            onPress={openSettings}
          />
        </Notice>
      ))}
      {isCameraOpen && (
        <CameraModal
          photoCount={photoCount}
          onCapture={(uri) => onAdd([uri])}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}

function SourceButton({ icon, label, isLarge, onPress }) {
  if (!isLarge) {
    return (
      <Button variant="outlined" isCompact flex={1} icon={icon} label={label} onPress={onPress} />
    );
  }
  return (
    <Card onPress={onPress} style={styles.largeButton}>
      <IconWell icon={icon} size={56} />
      <Text variant="bodyStrong" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  largeButton: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xxl,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
});
