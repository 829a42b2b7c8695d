import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice } from '../../../context/DeviceContext';
import { colors, radii, spacing } from '../../../design-system/tokens';
import { MAX_PHOTO_COUNT } from '../../../domain/listingPhotos';
import { Button, Column, IconButton, Row, Text, Touchable } from '../../base';

/** Stays open between shots, and suggests an angle for each. */
export function CameraModal({ photoCount, onCapture, onClose }) {
  const { t } = useTranslation();
  const { CameraView } = useDevice().photos;
  const insets = useSafeAreaInsets();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const angles = t('sell.photos.angles', { returnObjects: true });

  async function takePicture() {
    setIsReady(false);
    setHasFailed(false);
    try {
      onCapture((await cameraRef.current.takePictureAsync()).uri);
      if (photoCount + 1 === MAX_PHOTO_COUNT) onClose();
    } catch {
      setHasFailed(true);
    }
    setIsReady(true);
  }

  return (
    <Modal animationType="slide" aria-label={t('sell.photos.camera')} onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row justify="space-between" style={styles.header}>
          <IconButton icon={X} color="inverseText" label={t('common.close')} onPress={onClose} />
          <Text variant="label" color="inverseText" aria-live="polite">
            {t('sell.photos.count', { total: photoCount, max: MAX_PHOTO_COUNT })}
          </Text>
        </Row>
        <View style={styles.preview}>
          <CameraView
            ref={cameraRef}
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setIsReady(true)}
            onMountError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <Column gap="lg" style={styles.controls}>
          <Text variant="bodyMedium" color="inverseText" align="center" aria-live="polite">
            {hasFailed ? t('sell.photos.cameraFailed') : (angles[photoCount] ?? angles.at(-1))}
          </Text>
          <Row>
            <Column flex={1} />
            <Touchable
              aria-label={t('sell.photos.shutter')}
              disabled={!isReady}
              onPress={takePicture}
              style={styles.shutter}
            >
              <View style={[styles.shutterCore, !isReady && styles.busy]} />
            </Touchable>
            <Column flex={1} align="flex-end">
              <Button
                variant="secondary"
                isCompact
                label={t('sell.photos.done')}
                onPress={onClose}
              />
            </Column>
          </Row>
        </Column>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  header: { padding: spacing.sm, paddingRight: spacing.gutter },
  preview: { flex: 1, overflow: 'hidden' },
  controls: { padding: spacing.gutter },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  shutterCore: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.surface },
  busy: { opacity: 0.4 },
});
