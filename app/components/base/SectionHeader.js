import { Column, Row } from './Layout';
import { Caption, Heading } from './Text';

export function SectionHeader({ title, subtitle, trailing }) {
  return (
    <Row>
      <Column flex={1}>
        <Heading variant="subheading">{title}</Heading>
        {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
      </Column>
      {trailing}
    </Row>
  );
}
