import { useTranslation } from 'react-i18next';

import { formatPesos } from '../../domain/money';
import { formatPercent } from '../../domain/numbers';
import { Avatar, Button, Caption, Card, Column, Row, Tag, Text } from '../base';
import { IntroductionButton } from '../introductions/IntroductionButton';
import { OfferStatus } from './OfferStatus';

/** Without `onChoose` it only describes the offer. */
export function ReceivedOfferCard({ offer, askingPrice, isBest = false, onChoose }) {
  const { t } = useTranslation();
  const isExpired = offer.status === 'expired';
  const percent = formatPercent((offer.amount / askingPrice) * 100);
  return (
    <Card testID="card" isSelected={isBest || offer.status === 'chosen'}>
      <Row>
        <Avatar name={offer.partner_name} tone={isExpired ? 'neutral' : 'brand'} isFirm />
        <Column flex={1} align="flex-start">
          <Text variant="bodyStrong">{offer.partner_name}</Text>
          <OfferStatus offer={offer} />
        </Column>
      </Row>
      <Row justify="space-between" gap="sm" wrap>
        <Column>
          <Text variant="heading" color={isExpired ? 'secondaryText' : 'text'}>
            {formatPesos(offer.amount)}
          </Text>
          <Caption>{t('dealer.offers.shareOfPrice', { percent })}</Caption>
        </Column>
        {isBest && <Tag label={t('dealer.offers.best')} tone="success" />}
      </Row>
      {onChoose && offer.status === 'open' && (
        <Button
          isCompact
          label={t('dealer.offers.choose')}
          aria-label={t('dealer.offers.chooseLabel', { name: offer.partner_name })}
          variant={isBest ? 'primary' : 'secondary'}
          onPress={onChoose}
        />
      )}
      {offer.introduction_id && <IntroductionButton introductionId={offer.introduction_id} />}
    </Card>
  );
}
