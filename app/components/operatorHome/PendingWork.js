import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import Inbox from 'lucide-react-native/icons/inbox';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import chunk from 'lodash/chunk';
import sum from 'lodash/sum';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../../design-system/tokens';
import { formatWholeNumber } from '../../domain/numbers';
import { Caption, Card, Column, IconWell, Row, Text } from '../base';
import { Skeleton, SkeletonGroup } from '../feedback';

const MAX_SHOWN_COUNT = 999;

const QUEUE_ROWS = chunk(
  [
    { name: 'reports', route: 'OperatorReports', icon: Flag },
    { name: 'partner_applications', route: 'OperatorPartners', icon: Users },
    { name: 'consignments', route: 'OperatorConsignments', icon: ClipboardCheck },
    { name: 'inquiries', route: 'OperatorInquiries', icon: MessageCircle },
    { name: 'introductions', route: 'OperatorIntroductions', icon: Handshake },
    { name: 'lender_deliveries', route: 'OperatorLenderDeliveries', icon: MailWarning },
  ],
  2,
);

/** The total of pending work, and one tile for each queue. */
export function PendingWork({ counts, onOpenRoute }) {
  return (
    <Column gap="md">
      <TotalCard totalCount={sum(Object.values(counts))} />
      {QUEUE_ROWS.map((queues) => (
        <Row key={queues[0].name} align="stretch">
          {queues.map((queue) => (
            <QueueTile
              key={queue.name}
              queue={queue}
              count={counts[queue.name]}
              onPress={() => onOpenRoute(queue.route)}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

export function PendingWorkSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={86} radius="card" />
      {QUEUE_ROWS.map((queues) => (
        <Row key={queues[0].name}>
          {queues.map(({ name }) => (
            <Skeleton key={name} height={124} radius="card" style={styles.tile} />
          ))}
        </Row>
      ))}
    </SkeletonGroup>
  );
}

function TotalCard({ totalCount }) {
  const { t } = useTranslation();
  const hasWork = totalCount > 0;
  return (
    <Card style={styles.total}>
      <Row gap="lg">
        <IconWell icon={hasWork ? Inbox : CircleCheck} tone="gradient" size={52} />
        <Column flex={1}>
          <Text variant="heading" color="inverseText">
            {t('moderation.home.total', {
              count: totalCount,
              formattedCount: formatWholeNumber(totalCount),
            })}
          </Text>
          <Caption color="inverseSecondaryText">
            {t(hasWork ? 'moderation.home.pendingHint' : 'moderation.home.idleHint')}
          </Caption>
        </Column>
      </Row>
    </Card>
  );
}

function QueueTile({ queue, count, onPress }) {
  const { t } = useTranslation();
  const title = t(`moderation.home.queues.${queue.name}.title`);
  const subtitle = t(`moderation.home.queues.${queue.name}.subtitle`);
  return (
    <Card gap="sm" aria-label={`${title}: ${count}`} onPress={onPress} style={styles.tile}>
      <Row justify="space-between" gap="xs">
        <IconWell icon={queue.icon} tone={count > 0 ? 'brand' : 'neutral'} size={40} />
        <Text variant="title" color={count > 0 ? 'text' : 'placeholder'}>
          {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
        </Text>
      </Row>
      <Column>
        <Text variant="bodyMedium" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <Caption>{subtitle}</Caption>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
  tile: { flex: 1 },
});
