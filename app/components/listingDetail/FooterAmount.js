import { formatPesos } from '../../domain/money';
import { Caption, Column, Text } from '../base';

/** The amount beside the footer's button. */
export function FooterAmount({ label, amount }) {
  return (
    <Column flex={1} accessible aria-live="polite">
      <Caption>{label}</Caption>
      <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {formatPesos(amount)}
      </Text>
    </Column>
  );
}
