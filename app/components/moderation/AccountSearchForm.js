import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../design-system/tokens';
import { contactSchema } from '../../domain/profile';
import { useValidatedForm } from '../../hooks/forms';
import { IconButton } from '../base';
import { TextField } from '../forms';

/** Awaits `onSearch(contact)`, and shows its rejection under the field. */
export function AccountSearchForm({ onSearch }) {
  const { t } = useTranslation();
  const { control, submitWith } = useValidatedForm({
    schema: contactSchema,
    defaultValues: { contact: '' },
  });

  const submitSearch = submitWith(({ contact }) => {
    Keyboard.dismiss();
    return onSearch(contact);
  });

  return (
    <TextField
      control={control}
      name="contact"
      label={t('moderation.accounts.contact')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      onSubmitEditing={submitSearch}
      trailing={
        <IconButton icon={Search} label={t('moderation.accounts.search')} onPress={submitSearch} />
      }
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { paddingRight: spacing.xs } });
