import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../design-system/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconWell } from './IconWell';
import { Column, Divider } from './Layout';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

/** A row with an icon, a title, and a chevron when it has `onPress`. */
export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row} {...props}>
      {icon && <IconWell icon={icon} tone={tone} size={40} />}
      <Column flex={1}>
        <Text variant="bodyMedium" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
      </Column>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="secondaryText" />}
    </Container>
  );
}

/** Groups rows in one card, with a divider between them. */
export function ListGroup({ title, children }) {
  return (
    <Column gap="sm">
      {Boolean(title) && (
        <Text variant="captionStrong" color="secondaryText" role="heading">
          {title}
        </Text>
      )}
      <Card gap={null} style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  group: { paddingVertical: spacing.xs },
});
