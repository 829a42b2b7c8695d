import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Avatar, Caption, Column, Icon, Row, Text } from '../base';

/** Identifies a partner or an applying company. `children` follow the subtitle. */
export function FirmRow({
  name,
  subtitle,
  isLarge = false,
  isMuted = false,
  hasChevron = false,
  children,
}) {
  return (
    <Row>
      <Avatar name={name} tone={isMuted ? 'neutral' : 'brand'} size={isLarge ? 56 : 44} isFirm />
      <Column flex={1} align="flex-start" gap={children ? 'xs' : undefined}>
        <Text variant={isLarge ? 'subheading' : 'bodyStrong'}>{name}</Text>
        <Caption>{subtitle}</Caption>
        {children}
      </Column>
      {hasChevron && <Icon icon={ChevronRight} color="secondaryText" />}
    </Row>
  );
}
