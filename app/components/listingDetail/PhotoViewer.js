import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../design-system/tokens';
import { IconButton, Photo } from '../base';
import { PhotoCarousel } from './PhotoCarousel';

const MAX_ZOOM_SCALE = 4;

export function PhotoViewer({ title, photos, initialIndex, onClose }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <PhotoCarousel
          photos={photos}
          size={{ width, height }}
          initialIndex={initialIndex}
          counterBottom={insets.bottom + spacing.xl}
          renderPhoto={({ photo, label }) => <ZoomablePhoto url={photo.url} label={label} />}
        />
        <IconButton
          icon={X}
          variant="outlined"
          label={t('common.close')}
          onPress={onClose}
          style={[styles.close, { top: insets.top + spacing.md }]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Zooms around the fingers while they pinch, and returns when they lift. */
function ZoomablePhoto({ url, label }) {
  const scale = useSharedValue(1);
  const origin = useSharedValue([0, 0, 0]);
  const pinch = Gesture.Pinch()
    .onStart((event) => origin.set([event.focalX, event.focalY, 0]))
    .onUpdate((event) => scale.set(Math.min(Math.max(event.scale, 1), MAX_ZOOM_SCALE)))
    .onFinalize(() => scale.set(withTiming(1)));
  const zoomStyle = useAnimatedStyle(() => ({
    transformOrigin: origin.get(),
    transform: [{ scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={pinch}>
      <Animated.View style={[styles.viewer, zoomStyle]}>
        <Photo url={url} label={label} contentFit="contain" style={styles.viewer} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.black },
  close: { position: 'absolute', left: spacing.gutter },
});
