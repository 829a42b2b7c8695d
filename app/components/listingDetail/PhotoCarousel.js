import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { colors, radii, spacing } from '../../design-system/tokens';
import { Text } from '../base';

// Leaves vertical drags to the screen's scroll view, and two fingers to the pinch.
function restrictToHorizontalPan(gesture) {
  gesture.activeOffsetX([-10, 10]).maxPointers(1);
}

/** Swipes through `photos`. `renderPhoto` receives `{ photo, index, label, isCurrent }`. */
export function PhotoCarousel({ photos, size, initialIndex = 0, counterBottom, renderPhoto }) {
  const { t } = useTranslation();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  return (
    <View style={size}>
      <Carousel
        data={photos}
        style={size}
        itemSize={size.width}
        loop={false}
        defaultIndex={initialIndex}
        renderWindowSize={3}
        onConfigurePanGesture={restrictToHorizontalPan}
        onSnapToItem={setCurrentIndex}
        renderItem={({ item, index }) => {
          const label = t('explore.detail.photo', { number: index + 1, total: photos.length });
          return renderPhoto({ photo: item, index, label, isCurrent: index === currentIndex });
        }}
      />
      {photos.length > 1 && (
        <View style={[styles.counter, { bottom: counterBottom }]}>
          <Text variant="tag" color="inverseText">
            {currentIndex + 1} / {photos.length}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    right: spacing.gutter,
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.photoScrim,
    pointerEvents: 'none',
  },
});
