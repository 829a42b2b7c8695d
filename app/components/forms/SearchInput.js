import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../design-system/tokens';
import { IconButton } from '../base';
import { Input } from './Input';

export function SearchInput({ placeholder, value, onChangeText, style, ...props }) {
  const { t } = useTranslation();
  return (
    <Input
      icon={Search}
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={80}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton icon={X} label={t('common.clear')} onPress={() => onChangeText('')} />
        )
      }
      style={[styles.pill, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pill: { paddingRight: spacing.xs, borderRadius: radii.pill, borderColor: colors.border },
});
