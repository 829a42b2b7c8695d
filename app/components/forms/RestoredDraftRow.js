import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../design-system/tokens';
import { Button, Caption, Icon, Row } from '../base';

/** Marks the restored values of a `useSheetForm`, which could otherwise pass for saved ones. */
export function RestoredDraftRow({ form }) {
  const { t } = useTranslation();
  if (!form.isRestored) return null;
  return (
    <Row gap="sm" style={styles.row}>
      <Icon icon={RotateCcwClock} size={18} color="secondaryText" />
      <Caption flex={1} style={styles.label}>
        {t('common.draftRestored')}
      </Caption>
      <Button variant="link" isCompact label={t('common.discard')} onPress={form.discardEdits} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  label: { paddingVertical: spacing.xs },
});
