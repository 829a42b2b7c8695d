import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { getVehicleTitle } from '../../domain/documents/documentSet';
import { getPartyName } from '../../domain/documents/party';
import { formatPesos } from '../../domain/money';
import { formatDate } from '../../i18n/dates';
import { Caption, Card, Column, Divider, PlateBadge, Row, Tag, Text } from '../base';

export function DocumentSetCard({ documentSet, onPress }) {
  const { t } = useTranslation();
  const { plate, price, vehicle, buyer } = documentSet.details;
  return (
    <Card onPress={onPress}>
      <Row>
        <Column flex={1}>
          <Text variant="bodyStrong">{getVehicleTitle(vehicle)}</Text>
          <Caption numberOfLines={2}>
            {t('documents.soldTo', { name: getPartyName(buyer) })}
          </Caption>
        </Column>
        <PlateBadge plate={plate} />
      </Row>
      <Divider />
      <Row>
        <Column flex={1}>
          <Text variant="captionStrong">{formatPesos(price)}</Text>
          <Caption>{formatDate(documentSet.generated_at)}</Caption>
        </Column>
        {documentSet.isBackedUp ? (
          <Tag tone="success" icon={CloudCheck} label={t('documents.inAccount')} />
        ) : (
          <Tag icon={Smartphone} label={t('documents.onlyOnPhone')} />
        )}
      </Row>
    </Card>
  );
}
