import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../design-system/tokens';
import { Heading, IconButton, Row } from '../base';

/** The header of a pushed screen: back, a centred title, and an optional action. */
export function Header({ title, onBack, trailing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Heading variant="bodyMedium" align="center" flex={1} numberOfLines={2}>
        {title}
      </Heading>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

/** The header of a tab: a large title, or `leading` in its place, and an optional action. */
export function TabHeader({ title, leading, trailing }) {
  return (
    <Row justify="space-between" style={styles.tabHeader}>
      {leading ?? <Heading flex={1}>{title}</Heading>}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  trailing: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
  tabHeader: { minHeight: 64, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
