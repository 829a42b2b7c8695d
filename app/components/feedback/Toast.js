import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, spacing } from '../../design-system/tokens';
import { Icon, Text } from '../base';

export function Toast({ message, isError }) {
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(180)}
      style={[styles.toast, { top: insets.top + spacing.sm }]}
    >
      <Icon
        icon={isError ? CircleAlert : CircleCheck}
        color={isError ? 'inverseAccentText' : 'successSoftFill'}
      />
      <Text variant="label" color="inverseText" flex={1}>
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.floating,
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'none',
  },
});
