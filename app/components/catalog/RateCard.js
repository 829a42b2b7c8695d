import Car from 'lucide-react-native/icons/car';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../design-system/tokens';
import { getBogotaDate } from '../../domain/dates';
import { findCurrentRate, findRateProblem } from '../../domain/regulatoryRates';
import {
  Button,
  Caption,
  Card,
  Column,
  Divider,
  IconButton,
  IconWell,
  Row,
  SectionHeader,
} from '../base';
import { CurrentRatePanel, RateRow } from './RateValues';

const KIND_ICONS = {
  usuryCap: Percent,
  carTransferFee: Car,
  motorcycleTransferFee: Motorbike,
  withholdingTax: ReceiptText,
};

/** `rates` are of one kind, newest first. `onEdit` gets a saved rate or a new one. */
export function RateCard({ kind, rates, onEdit }) {
  const { t } = useTranslation();
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const today = getBogotaDate();
  const currentRate = findCurrentRate(rates, today);
  const problem = findRateProblem(rates, today);
  const otherRates = rates.filter((rate) => rate !== currentRate);
  const scheduledRates = otherRates.filter((rate) => rate.effective_date > today);
  const pastRateCount = otherRates.length - scheduledRates.length;
  const listedRates = isHistoryOpen ? otherRates : scheduledRates;
  const title = t(`catalog.rateKinds.${kind}`);

  function addRate() {
    onEdit({ kind, value: null, effective_date: today, source: rates[0]?.source ?? '' });
  }

  return (
    <Card>
      <Row>
        <IconWell icon={KIND_ICONS[kind]} />
        <Column flex={1}>
          <SectionHeader title={title} />
        </Column>
        <IconButton
          icon={Plus}
          variant="filled"
          label={t('catalog.addRate', { title })}
          onPress={addRate}
        />
      </Row>
      {currentRate && (
        <CurrentRatePanel
          rate={currentRate}
          isOutdated={problem !== null}
          onPress={() => onEdit(currentRate)}
        />
      )}
      {problem ? (
        <Caption color="warning">{t(`catalog.${problem}`)}</Caption>
      ) : (
        <Caption>{t(`catalog.rateUses.${kind}`)}</Caption>
      )}
      {otherRates.length > 0 && (
        <Column style={styles.history}>
          {listedRates.map((rate) => (
            <Fragment key={rate.id}>
              <Divider />
              <RateRow
                rate={rate}
                isScheduled={scheduledRates.includes(rate)}
                onPress={() => onEdit(rate)}
              />
            </Fragment>
          ))}
          {pastRateCount > 0 && (
            <>
              <Divider />
              <Button
                variant="link"
                isCompact
                icon={isHistoryOpen ? ChevronUp : ChevronDown}
                aria-expanded={isHistoryOpen}
                label={t(isHistoryOpen ? 'catalog.hidePastRates' : 'catalog.showPastRates', {
                  count: pastRateCount,
                })}
                onPress={() => setIsHistoryOpen(!isHistoryOpen)}
              />
            </>
          )}
        </Column>
      )}
    </Card>
  );
}

// The last row brings its own padding.
const styles = StyleSheet.create({ history: { marginBottom: -spacing.md } });
