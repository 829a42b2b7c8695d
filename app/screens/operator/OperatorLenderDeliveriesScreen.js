import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';

import { Avatar, Caption, Card, Column, Notice, Row, Tag, Text } from '../../components/base';
import { EmptyState, PagedList } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { useLenderDeliveries } from '../../hooks/credit';
import { formatTimeAgo } from '../../i18n/dates';

const CAUSE_TONES = {
  noAdvisor: 'error',
  rejected: 'error',
  sendFailed: 'warning',
  queued: 'neutral',
};

export function OperatorLenderDeliveriesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useLenderDeliveries();
  return (
    <Screen title={t('credit.deliveries.title')} isScrollable={false}>
      <PagedList
        query={query}
        header={query.data?.length > 0 && <Notice message={t('credit.deliveries.intro')} />}
        renderItem={({ item }) => (
          <DeliveryRow
            delivery={item}
            onPress={item.has_advisor ? undefined : () => navigation.navigate('OperatorPartners')}
          />
        )}
        empty={
          <EmptyState
            icon={MailCheck}
            tone="success"
            title={t('credit.deliveries.emptyTitle')}
            message={t('credit.deliveries.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function DeliveryRow({ delivery, onPress }) {
  const { t } = useTranslation();
  const cause = getCause(delivery);
  return (
    <Card gap="sm" onPress={onPress}>
      <Row>
        <Avatar name={delivery.lender.name} isFirm />
        <Column flex={1} gap="xs">
          <Text variant="bodyStrong">{delivery.lender.name}</Text>
          <Row gap="sm" wrap>
            <Tag tone={CAUSE_TONES[cause]} label={t(`credit.deliveries.causes.${cause}`)} />
            <Caption>{formatTimeAgo(delivery.created_at)}</Caption>
          </Row>
        </Column>
      </Row>
      <Text
        variant={onPress ? 'captionStrong' : 'caption'}
        color={onPress ? 'link' : 'secondaryText'}
      >
        {t(`credit.deliveries.details.${cause}`, { count: delivery.attempt_count })}
      </Text>
    </Card>
  );
}

function getCause(delivery) {
  if (!delivery.has_advisor) return 'noAdvisor';
  if (delivery.attempt_count === 0) return 'queued';
  return delivery.next_attempt_at ? 'sendFailed' : 'rejected';
}
