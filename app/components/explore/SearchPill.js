import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { useHasLargeText } from '../../design-system/largeText';
import { colors, radii, shadows, spacing } from '../../design-system/tokens';
import { Caption, Column, Icon, IconButton, Row } from '../base';
import { BareInput } from '../forms';

const MAX_SEARCH_LENGTH = 80;

export function SearchPill({ value, onChangeText, filterCount, onOpenFilters }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const hasLargeText = useHasLargeText();
  const hasFilters = filterCount > 0;
  return (
    <Row gap={null} style={styles.pill}>
      <Pressable accessible={false} onPress={() => inputRef.current.focus()} style={styles.field}>
        <Icon icon={Search} />
        <Column flex={1}>
          <BareInput
            ref={inputRef}
            variant="bodyStrong"
            aria-label={t('common.search')}
            placeholder={t(hasLargeText ? 'common.search' : 'explore.searchPlaceholder')}
            placeholderTextColor={colors.text}
            value={value}
            onChangeText={onChangeText}
            maxLength={MAX_SEARCH_LENGTH}
            autoCorrect={false}
            enterKeyHint="search"
          />
          {value === '' && !hasLargeText && (
            <Caption numberOfLines={1}>{t('explore.searchHint')}</Caption>
          )}
        </Column>
      </Pressable>
      {value !== '' && (
        <IconButton icon={X} label={t('common.clear')} onPress={() => onChangeText('')} />
      )}
      <IconButton
        icon={SlidersHorizontal}
        variant="filled"
        label={t(hasFilters ? 'explore.filters.active' : 'explore.filters.title', {
          count: filterCount,
        })}
        color={hasFilters ? 'link' : 'text'}
        onPress={onOpenFilters}
        style={hasFilters && styles.activeFilters}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...shadows.raised,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingRight: spacing.sm - 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  field: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
  },
  activeFilters: { backgroundColor: colors.brandTint },
});
