import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing, tones } from '../../design-system/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A tinted note. `children` follow the message, for an action. */
export function Notice({ title, message, icon = Info, tone = 'neutral', children, ...props }) {
  const { foreground, background } = tones[tone];
  return (
    <Row
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[background] }]}
      {...props}
    >
      <Icon icon={icon} color={foreground} />
      <Column flex={1} gap="xs" align="flex-start">
        {Boolean(title) && (
          <Text variant="captionStrong" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={foreground}>
          {message}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md + 2, borderRadius: radii.control },
});
