import { View } from 'react-native';

import { colors, tones } from '../../design-system/tokens';
import { Gradient } from './Gradient';
import { Icon } from './Icon';

/** An icon in a tinted container. `tone` is a `tones` name or "gradient". */
export function IconWell({ icon, tone = 'brand', size = 44 }) {
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    alignItems: 'center',
    justifyContent: 'center',
  };
  if (tone === 'gradient') {
    return (
      <Gradient style={shape}>
        <Icon icon={icon} size={size / 2} color="inverseText" />
      </Gradient>
    );
  }
  return (
    <View style={[shape, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon icon={icon} size={size / 2} color={tones[tone].foreground} />
    </View>
  );
}
