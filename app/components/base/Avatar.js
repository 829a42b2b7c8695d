import UserRound from 'lucide-react-native/icons/user-round';

import { colors, radii, tones } from '../../design-system/tokens';
import { getInitials } from '../../domain/identity';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

/** Initials, or an anonymous figure without `name`. `isFirm` squares the corners. */
export function Avatar({ name, tone = name ? 'brand' : 'neutral', size = 44, isFirm = false }) {
  const { foreground, background } = tones[tone];
  const shape = {
    width: size,
    height: size,
    borderRadius: isFirm ? radii.control : radii.pill,
    backgroundColor: colors[background],
  };
  return (
    <Column aria-hidden align="center" justify="center" style={shape}>
      {name ? (
        <Text
          variant={size > 48 ? 'heading' : 'bodyStrong'}
          color={foreground}
          allowFontScaling={false}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <Icon icon={UserRound} size={size / 2} color={foreground} />
      )}
    </Column>
  );
}
