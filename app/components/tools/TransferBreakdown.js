import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../../design-system/tokens';
import { formatPesos } from '../../domain/money';
import { formatRateValue } from '../../domain/regulatoryRates';
import { calculateTransferCost } from '../../domain/transferCost';
import { Card, Column, DetailRow, Divider, Row, SectionHeader, Text } from '../base';

/** Who pays what at `price`, or a prompt while there is no valid price. */
export function TransferBreakdown({ price, rates }) {
  const { t } = useTranslation();
  if (!price) {
    return (
      <Card gap="xs" style={styles.summary}>
        <Text variant="subheading" color="inverseText">
          {t('catalog.whoPaysWhat')}
        </Text>
        <Text variant="caption" color="inverseSecondaryText">
          {t('catalog.enterPrice')}
        </Text>
      </Card>
    );
  }

  const cost = calculateTransferCost({
    price,
    fee: rates.fee.value,
    withholdingPercent: rates.withholding.value,
  });
  const priceRow = <DetailRow label={t('catalog.salePrice')} value={formatPesos(price)} />;

  return (
    <>
      <Card style={styles.summary}>
        <Column accessible aria-live="polite">
          <Text variant="caption" color="inverseSecondaryText">
            {t('catalog.totalCost')}
          </Text>
          <Text variant="display" color="inverseText">
            {formatPesos(cost.totalCost)}
          </Text>
        </Column>
        <Row align="flex-start">
          <Share label={t('catalog.sellerPays')} amount={cost.sellerCost} color="inverseText" />
          <Share label={t('catalog.buyerPays')} amount={cost.buyerFee} color="inverseAccentText" />
        </Row>
      </Card>
      <Card gap="sm">
        <SectionHeader title={t('catalog.ifSelling')} />
        {priceRow}
        <DetailRow
          label={t('catalog.withholdingAt', { rate: formatRateValue(rates.withholding) })}
          value={`− ${formatPesos(cost.withholdingTax)}`}
        />
        <DetailRow label={t('catalog.halfOfFee')} value={`− ${formatPesos(cost.sellerFee)}`} />
        <Divider />
        <DetailRow isTotal label={t('catalog.youKeep')} value={formatPesos(cost.sellerProceeds)} />
      </Card>
      <Card gap="sm">
        <SectionHeader title={t('catalog.ifBuying')} />
        {priceRow}
        <DetailRow label={t('catalog.halfOfFee')} value={`+ ${formatPesos(cost.buyerFee)}`} />
        <Divider />
        <DetailRow isTotal label={t('catalog.youPay')} value={formatPesos(cost.buyerTotal)} />
      </Card>
    </>
  );
}

function Share({ label, amount, color }) {
  return (
    <Column accessible flex={1}>
      <Text variant="caption" color="inverseSecondaryText">
        {label}
      </Text>
      <Text variant="bodyStrong" color={color}>
        {formatPesos(amount)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
});
