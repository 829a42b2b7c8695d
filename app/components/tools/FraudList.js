import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../design-system/tokens';
import { Caption, Column, Icon, ListGroup, ListRow, Notice } from '../base';

const FRAUDS = ['deposit', 'receipt', 'clone', 'unfiledTransfer', 'middleman', 'loanFee'];

/** The common frauds. Pressing one shows how it works and what to do. */
export function FraudList() {
  const { t } = useTranslation();
  const [expandedFraud, setExpandedFraud] = useState(FRAUDS[0]);

  return (
    <ListGroup>
      {FRAUDS.map((fraud) => {
        const isExpanded = fraud === expandedFraud;
        return (
          <View key={fraud}>
            <ListRow
              title={t(`catalog.frauds.${fraud}.title`)}
              aria-expanded={isExpanded}
              hasChevron={false}
              trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" />}
              onPress={() => setExpandedFraud(isExpanded ? null : fraud)}
            />
            {isExpanded && (
              <Column gap="md" style={styles.details}>
                <Caption>{t(`catalog.frauds.${fraud}.description`)}</Caption>
                <Notice
                  tone="success"
                  icon={ShieldCheck}
                  message={t(`catalog.frauds.${fraud}.advice`)}
                />
              </Column>
            )}
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ details: { paddingBottom: spacing.lg } });
