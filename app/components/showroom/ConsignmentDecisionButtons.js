import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../base';

/** A card's two `decisions`. With `isHighlighted` the second is the screen's main action. */
export function ConsignmentDecisionButtons({ decisions, isHighlighted = false, onSelect }) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {decisions.map((decision, index) => (
        <Button
          key={decision}
          isCompact
          flex={1}
          variant={isHighlighted && index === 1 ? 'primary' : 'secondary'}
          label={t(`dealer.operator.decisions.${decision}.action`)}
          onPress={() => onSelect(decision)}
        />
      ))}
    </ButtonRow>
  );
}
