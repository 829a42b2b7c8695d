import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, IconButton, Row, Tag } from '../../components/base';
import { EmptyState, PagedList } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { ConsignmentCard } from '../../components/showroom/ConsignmentCard';
import { ConsignmentDecisionButtons } from '../../components/showroom/ConsignmentDecisionButtons';
import { ConsignmentDecisionSheet } from '../../components/showroom/ConsignmentDecisionSheet';
import { useToast } from '../../context/ToastContext';
import { useMoveInShowroom, useOperatorConsignments } from '../../hooks/consignments';

export function OperatorShowroomScreen({ navigation }) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(null);
  const query = useOperatorConsignments('approved');
  const rowCount = query.data?.length ?? 0;

  return (
    <Screen title={t('dealer.operator.showroomTitle')} isScrollable={false}>
      <PagedList
        query={query}
        header={rowCount > 0 && <Caption>{t('dealer.operator.orderHint')}</Caption>}
        renderItem={({ item: consignment, index }) => (
          <ConsignmentCard
            consignment={consignment}
            header={
              <PositionControls
                consignment={consignment}
                index={index}
                isLast={index === rowCount - 1 && !query.hasNextPage}
              />
            }
          >
            <ConsignmentDecisionButtons
              decisions={['remove', 'close']}
              onSelect={(decision) => setSelection({ consignment, decision })}
            />
          </ConsignmentCard>
        )}
        empty={
          <EmptyState
            icon={Sparkles}
            title={t('dealer.operator.emptyShowroomTitle')}
            message={t('dealer.operator.emptyShowroomMessage')}
            actionLabel={t('dealer.operator.viewRequests')}
            onAction={() => navigation.navigate('OperatorConsignments', undefined, { pop: true })}
          />
        }
      />
      {selection && <ConsignmentDecisionSheet {...selection} onClose={() => setSelection(null)} />}
    </Screen>
  );
}

function PositionControls({ consignment, index, isLast }) {
  const { t } = useTranslation();
  const toast = useToast();
  const moveInShowroom = useMoveInShowroom();
  const moves = [
    { name: 'moveFirst', icon: ArrowUpToLine, newIndex: 0, isDisabled: index === 0 },
    { name: 'moveUp', icon: ArrowUp, newIndex: index - 1, isDisabled: index === 0 },
    { name: 'moveDown', icon: ArrowDown, newIndex: index + 1, isDisabled: isLast },
  ];

  function moveToIndex(newIndex) {
    const variables = { consignmentId: consignment.id, index: newIndex };
    moveInShowroom.mutate(variables, { onError: toast.showError });
  }

  return (
    <Row justify="space-between">
      <Tag tone="brand" label={t('dealer.operator.position', { number: index + 1 })} />
      <Row gap="xs">
        {moves.map(({ name, icon, newIndex, isDisabled }) => (
          <IconButton
            key={name}
            icon={icon}
            variant="outlined"
            color={isDisabled ? 'inputBorder' : 'text'}
            disabled={isDisabled || moveInShowroom.isPending}
            label={t(`dealer.operator.${name}`, { title: consignment.listing.title })}
            onPress={() => moveToIndex(newIndex)}
          />
        ))}
      </Row>
    </Row>
  );
}
