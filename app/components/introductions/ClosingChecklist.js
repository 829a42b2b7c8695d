import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { countCompletedSteps, findNextStep, isStepCompleted } from '../../domain/introductions';
import { Caption, Card, Column, Icon, Row, SectionHeader } from '../base';
import { ChecklistStep } from './ChecklistStep';

export function ClosingChecklist({ introduction }) {
  const { t } = useTranslation();
  const { checklist } = introduction;
  const nextStep = findNextStep(introduction);
  const progress = t('deals.checklist.progress', {
    completedCount: countCompletedSteps(introduction),
    stepCount: checklist.length,
  });

  return (
    <Card gap="sm">
      <SectionHeader title={t('deals.checklist.title')} trailing={<Caption>{progress}</Caption>} />
      <Column>
        {checklist.map((item, index) => (
          <ChecklistStep
            key={item.step}
            introduction={introduction}
            item={item}
            isNext={item.step === nextStep}
            isLast={index === checklist.length - 1}
          />
        ))}
      </Column>
      {!isStepCompleted(introduction, 'transferRegistration') && (
        <Row gap="sm" align="flex-start">
          <Icon icon={BellRing} size={16} color="secondaryText" />
          <Caption flex={1}>{t('deals.checklist.reminderNote')}</Caption>
        </Row>
      )}
    </Card>
  );
}
