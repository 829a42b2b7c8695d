import { useTranslation } from 'react-i18next';

import { TextField } from '../forms';

export function NameField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="name"
      label={t('catalog.name')}
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function AliasesField({ control }) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="aliases"
      label={t('catalog.aliases')}
      hint={t('catalog.aliasesHint')}
      autoCorrect={false}
    />
  );
}
