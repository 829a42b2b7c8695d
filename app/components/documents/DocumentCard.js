import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../design-system/tokens';
import { useShareDocument } from '../../hooks/documentActions';
import { Caption, Card, Column, IconButton, Row, Text, Touchable } from '../base';
import { PageThumbnail } from './PageThumbnail';

export function DocumentCard({ documentSet, kind, onOpen }) {
  const { t } = useTranslation();
  const sharing = useShareDocument(documentSet);
  const title = t(`documents.kinds.${kind}.title`);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('documents.previewNamed', { title })}
        style={styles.preview}
        onPress={onOpen}
      >
        <Row>
          <PageThumbnail />
          <Column flex={1}>
            <Text variant="bodyStrong">{title}</Text>
            <Caption>{t(`documents.kinds.${kind}.hint`)}</Caption>
          </Column>
        </Row>
      </Touchable>
      {sharing.isPending ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.brand}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon={Share}
          variant="filled"
          label={t('documents.shareNamed', { title })}
          onPress={() => sharing.mutate(kind)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  preview: { flex: 1 },
  spinner: { width: sizes.touchTarget },
});
