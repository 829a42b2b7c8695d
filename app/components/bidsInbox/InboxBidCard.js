import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../design-system/tokens';
import { formatPesos } from '../../domain/money';
import { formatPercent } from '../../domain/numbers';
import { formatTimeAgo } from '../../i18n/dates';
import { Avatar, Button, ButtonRow, Caption, Card, Column, Row, Tag, Text } from '../base';
import { IntroductionButton } from '../introductions/IntroductionButton';
import { IntroductionStatusTag } from '../introductions/IntroductionStatusTag';

export function InboxBidCard({ bid, askingPrice, onAccept, onDecline }) {
  const { t } = useTranslation();
  const isTopBid = bid.status === 'active';
  const isOpen = isTopBid || bid.status === 'outbid';
  const bidderName = t('deals.inbox.bidder', { number: bid.bidder_number });

  return (
    <Card role="group" aria-label={bidderName} isSelected={isTopBid}>
      <Row>
        <Avatar />
        <Column flex={1}>
          <Row gap={null} justify="space-between" wrap style={styles.line}>
            <Text variant="bodyStrong">{bidderName}</Text>
            <Text variant="subheading">{formatPesos(bid.amount)}</Text>
          </Row>
          <Row gap={null} justify="space-between" wrap style={styles.line}>
            <Caption>{formatTimeAgo(bid.created_at)}</Caption>
            <BidStatus bid={bid} askingPrice={askingPrice} />
          </Row>
        </Column>
      </Row>
      {isOpen && (
        <ButtonRow>
          <Button
            variant="secondary"
            isCompact
            flex={1}
            label={t('deals.inbox.decline')}
            onPress={onDecline}
          />
          <Button
            variant={isTopBid ? 'primary' : 'secondary'}
            isCompact
            flex={1}
            label={t('deals.inbox.accept')}
            onPress={onAccept}
          />
        </ButtonRow>
      )}
      {bid.status === 'accepted' && (
        <IntroductionButton
          introductionId={bid.introduction_id}
          variant={bid.introduction_status === 'failed' ? 'secondary' : 'primary'}
        />
      )}
    </Card>
  );
}

function BidStatus({ bid, askingPrice }) {
  const { t } = useTranslation();
  if (bid.status === 'active') return <Tag tone="success" label={t('deals.inbox.topBid')} />;
  if (bid.status === 'outbid') {
    if (!askingPrice) return null;
    const percent = formatPercent((bid.amount / askingPrice) * 100);
    return <Caption>{t('deals.inbox.shareOfPrice', { percent })}</Caption>;
  }
  if (bid.introduction_status === 'failed') return <IntroductionStatusTag status="failed" />;
  return (
    <Tag
      tone={bid.status === 'accepted' ? 'success' : 'neutral'}
      label={t(`deals.inbox.statuses.${bid.status}`)}
    />
  );
}

const styles = StyleSheet.create({ line: { columnGap: spacing.sm } });
