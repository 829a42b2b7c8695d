import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, IconButton } from '../../components/base';
import { SectionChips } from '../../components/navigation/SectionChips';
import { EmptyState, PagedList } from '../../components/feedback';
import { Header, Screen } from '../../components/navigation';
import { ConsignmentCard } from '../../components/showroom/ConsignmentCard';
import { ConsignmentDecisionButtons } from '../../components/showroom/ConsignmentDecisionButtons';
import { ConsignmentDecisionSheet } from '../../components/showroom/ConsignmentDecisionSheet';
import { useOperatorConsignments } from '../../hooks/consignments';
import { formatTimeAgo } from '../../i18n/dates';

export function OperatorConsignmentsScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('requested');
  const [selection, setSelection] = useState(null);
  const query = useOperatorConsignments(status);
  const isQueue = status === 'requested';
  const showroomButton = (
    <IconButton
      icon={Sparkles}
      label={t('dealer.operator.showroomTitle')}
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
        renderItem={({ item: consignment }) => (
          <ConsignmentCard
            consignment={consignment}
            header={<Caption>{formatTimeAgo(consignment.created_at)}</Caption>}
          >
            {isQueue && (
              <ConsignmentDecisionButtons
                decisions={['reject', 'approve']}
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
