import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../design-system/tokens';
import { Caption, Column, Text } from '../base';

export function MessageBox({ title, text, footnote }) {
  return (
    <Column gap="xs" style={styles.box}>
      <Text variant="captionStrong">{title}</Text>
      {Boolean(text) && <Caption color="text">{text}</Caption>}
      {Boolean(footnote) && <Caption selectable>{footnote}</Caption>}
    </Column>
  );
}

/** Each earlier question with the applicant's reply, oldest first. */
export function ReplyHistory({ replies, replyTitle }) {
  return replies.map((reply) => (
    <MessageBox key={reply.id} title={reply.question} text={`${replyTitle}: ${reply.text}`} />
  ));
}

const styles = StyleSheet.create({
  box: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.background },
});
