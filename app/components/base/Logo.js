import Svg, { Path } from 'react-native-svg';

import { colors } from '../../design-system/tokens';
import { Gradient } from './Gradient';
import { Row } from './Layout';
import { Text } from './Text';

/** A "t" whose stem ends in a check mark. assets/mark.svg holds the same path. */
export function Mark({ size = 32 }) {
  return (
    <Gradient aria-hidden style={{ width: size, height: size, borderRadius: size * 0.28 }}>
      <Svg viewBox="0 0 100 100" width={size} height={size}>
        <Path
          d="M38 22V58Q38 66 43 71L47 75L76 45M24 39H54"
          fill="none"
          stroke={colors.inverseText}
          strokeWidth={11}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Gradient>
  );
}

export function Logo() {
  return (
    <Row gap="sm" accessible role="img" aria-label="Trato">
      <Mark />
      <Text variant="title" allowFontScaling={false}>
        trato
      </Text>
    </Row>
  );
}
