import { Column } from './Layout';
import { Heading, Text } from './Text';

/** The large question or statement that opens a form step. */
export function PageIntro({ title, message }) {
  return (
    <Column gap="xs">
      <Heading>{title}</Heading>
      {Boolean(message) && <Text color="secondaryText">{message}</Text>}
    </Column>
  );
}
