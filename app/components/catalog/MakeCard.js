import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { formatAliases } from '../../domain/catalogEditing';
import { Avatar, Caption, Card, Column, Heading, IconButton, Row } from '../base';

/** `models` is undefined while they load. */
export function MakeCard({ make, models, onEdit }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Avatar name={make.name} size={56} isFirm />
        <Column flex={1}>
          <Heading variant="heading">{make.name}</Heading>
          {models && <Caption>{t('catalog.modelCount', { count: models.length })}</Caption>}
          {make.aliases.length > 0 && (
            <Caption>{t('catalog.alsoKnownAs', { aliases: formatAliases(make.aliases) })}</Caption>
          )}
        </Column>
        <IconButton icon={Pencil} variant="filled" label={t('catalog.editMake')} onPress={onEdit} />
      </Row>
    </Card>
  );
}
