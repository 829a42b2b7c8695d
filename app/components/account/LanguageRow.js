import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { chooseLanguage, LANGUAGES } from '../../i18n/language';
import { Caption, Icon, ListGroup, ListRow } from '../base';
import { Sheet } from '../feedback';

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectLanguage(language) {
    setIsOpen(false);
    chooseLanguage(language);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('account.language')}
        trailing={<Caption>{t(`account.languages.${i18n.language}`)}</Caption>}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('account.language')} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {LANGUAGES.map((language) => (
              <ListRow
                key={language}
                role="radio"
                aria-checked={language === i18n.language}
                title={t(`account.languages.${language}`)}
                trailing={language === i18n.language && <Icon icon={Check} color="brand" />}
                hasChevron={false}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
