import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Caption } from '../../components/base';
import { EmptyState, PagedList } from '../../components/feedback';
import { Header, Screen } from '../../components/navigation';
import { SectionChips } from '../../components/navigation/SectionChips';
import { ConsignmentCard } from '../../components/showroom/ConsignmentCard';
import { ConsignmentDecisionButtons } from '../../components/showroom/ConsignmentDecisionButtons';
import { ConsignmentDecisionSheet } from '../../components/showroom/ConsignmentDecisionSheet';
import { spacing } from '../../design-system/tokens';
import { useOperatorConsignments } from '../../hooks/consignments';
import { formatTimeAgo } from '../../i18n/dates';

export function OperatorConsignmentsScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('requested');
  const [selection, setSelection] = useState(null);
  const query = useOperatorConsignments(status);
  const isQueue = status === 'requested';
  const showroomButton = (
    <Button
      variant="link"
      isCompact
      style={styles.showroomButton}
      label={t('dealer.showroom.title')}
      onPress={() => navigation.navigate('OperatorShowroom', undefined, { pop: true })}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('dealer.operator.consignmentsTitle')} trailing={showroomButton} />}
    >
      <PagedList
        query={query}
        header={
          <SectionChips
            labels={t('dealer.operator.statuses', { returnObjects: true })}
            section={status}
            onSelect={setStatus}
          />
        }
        renderItem={({ item: consignment, index }) => (
          <ConsignmentCard
            consignment={consignment}
            header={
              <Caption>
                {t('dealer.operator.requestedAt', {
                  timeAgo: formatTimeAgo(consignment.created_at),
                })}
              </Caption>
            }
          >
            {isQueue && (
              <ConsignmentDecisionButtons
                decisions={['reject', 'approve']}
                isHighlighted={index === 0}
                onSelect={(decision) => setSelection({ consignment, decision })}
              />
            )}
          </ConsignmentCard>
        )}
        empty={
          <EmptyState
            icon={ClipboardCheck}
            title={t(`dealer.operator.${isQueue ? 'noRequestsTitle' : 'noHistoryTitle'}`)}
            message={t(`dealer.operator.${isQueue ? 'noRequestsMessage' : 'noHistoryMessage'}`)}
          />
        }
      />
      {selection && <ConsignmentDecisionSheet {...selection} onClose={() => setSelection(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ showroomButton: { marginRight: spacing.md } });
