import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../base';

/**
 * Explains a process. `icons` maps each step under `translationKey` to its icon, in order.
 * With `currentIndex`, earlier steps show as done and later ones as pending.
 */
export function StepList({ translationKey, icons, currentIndex }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {Object.entries(icons).map(([name, icon], index) => (
        <ListRow
          key={name}
          icon={index < currentIndex ? Check : icon}
          tone={getStepTone(index, currentIndex)}
          title={t(`${translationKey}.${name}.title`)}
          subtitle={t(`${translationKey}.${name}.message`)}
        />
      ))}
    </ListGroup>
  );
}

function getStepTone(index, currentIndex = index) {
  if (index === currentIndex) return 'brand';
  return index < currentIndex ? 'success' : 'neutral';
}
