import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '../../design-system/tokens';
import { Card, Column, Row } from '../base';

/** One grey block. Put blocks in a SkeletonGroup, in the shape of the loaded screen. */
export function Skeleton({ width = '100%', height = 14, radius = 'small', style }) {
  const block = { width, height, borderRadius: radii[radius], backgroundColor: colors.border };
  return <View style={[block, style]} />;
}

/** Pulses its blocks together. Reanimated skips the pulse under reduced motion. */
export function SkeletonGroup({ gap = 'md', style, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing[gap] }, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function CardListSkeleton({ cardCount = 3 }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={64} height={56} radius="control" />
            <Column flex={1} gap="sm">
              <Skeleton width="70%" height={16} />
              <Skeleton width="45%" />
            </Column>
          </Row>
          <Skeleton />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
