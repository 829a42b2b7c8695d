import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import { Column, ListGroup, ListRow } from '../base';
import { Banner } from '../listings/Banner';

const BENEFIT_ICONS = { price: Scale, privacy: EyeOff, documents: FileText };

/** The benefits of publishing, for a guest or a user with no listing. */
export function SellIntro() {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <Banner icon={Tag} title={t('sell.intro.title')} message={t('sell.intro.message')} />
      <ListGroup>
        {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`sell.intro.${name}`)}
            subtitle={t(`sell.intro.${name}Detail`)}
          />
        ))}
      </ListGroup>
    </Column>
  );
}
