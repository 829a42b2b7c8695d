import { useTranslation } from 'react-i18next';

import { Button, Row } from '../base';

/** A card's two `decisions`. The second is the main one. */
export function ConsignmentDecisionButtons({ decisions, onSelect }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="stretch">
      {decisions.map((decision, index) => (
        <Button
          key={decision}
          isCompact
          flex={1}
          variant={index === 0 ? 'secondary' : 'primary'}
          label={t(`dealer.operator.decisions.${decision}.action`)}
          onPress={() => onSelect(decision)}
        />
      ))}
    </Row>
  );
}
