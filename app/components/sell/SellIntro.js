import ChartLine from 'lucide-react-native/icons/chart-no-axes-combined';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, IconWell, ListRow, PageIntro } from '../base';

const BENEFIT_ICONS = { price: ChartLine, privacy: EyeOff, documents: FileText };

/** Invites a guest, or a user with no listing, to publish. */
export function SellIntro({ onPublish }) {
  const { t } = useTranslation();
  return (
    <Card>
      <IconWell icon={Tag} tone="gradient" size={52} />
      <PageIntro title={t('sell.intro.title')} message={t('sell.intro.message')} />
      <Column>
        {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`sell.intro.${name}`)}
            subtitle={t(`sell.intro.${name}Detail`)}
          />
        ))}
      </Column>
      <Button label={t('sell.intro.action')} onPress={onPublish} />
    </Card>
  );
}
