import * as Haptics from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToast } from '../../context/ToastContext';
import { colors, radii, sizes, spacing } from '../../design-system/tokens';
import { canMarkStep } from '../../domain/introductions';
import { useSetStepCompletion } from '../../hooks/introductions';
import { Caption, Column, Icon, Row, Text, Touchable } from '../base';
import { StepAdvice } from './StepAdvice';

const CIRCLE_SIZE = 24;
const CIRCLE_INSET = (sizes.touchTarget - CIRCLE_SIZE) / 2;

/** The next step shows its advice. A press on any step's title overrides that. */
export function ChecklistStep({ introduction, item, isNext, isLast }) {
  const { t } = useTranslation();
  const [isExpandedByUser, setIsExpandedByUser] = useState(null);
  const isExpanded = isExpandedByUser ?? isNext;
  const { step, completed_by: completedBy } = item;
  const completedByKey = completedBy === introduction.role ? 'self' : completedBy;

  return (
    <Row gap="xs" align="stretch" style={styles.step}>
      <Column align="center">
        <StepCheckbox introduction={introduction} item={item} isNext={isNext} />
        {!isLast && <View style={[styles.connector, completedBy && styles.completedConnector]} />}
      </Column>
      <Column flex={1}>
        <Touchable
          aria-expanded={isExpanded}
          style={styles.summary}
          onPress={() => setIsExpandedByUser(!isExpanded)}
        >
          <Column flex={1}>
            <Text variant="bodyMedium">{t(`deals.checklist.steps.${step}.title`)}</Text>
            <Caption>
              {completedBy
                ? t(`deals.checklist.completedBy.${completedByKey}`)
                : t(`deals.checklist.steps.${step}.summary`)}
            </Caption>
          </Column>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="secondaryText" />
        </Touchable>
        {isExpanded && <StepAdvice introduction={introduction} step={step} />}
      </Column>
    </Row>
  );
}

function StepCheckbox({ introduction, item, isNext }) {
  const { t } = useTranslation();
  const toast = useToast();
  const completion = useSetStepCompletion(introduction.id);
  const { step } = item;
  const canMark = canMarkStep(introduction, step);
  const isCompleted = completion.isPending
    ? completion.variables.isCompleted
    : item.completed_by !== null;

  function toggleStep() {
    Haptics.selectionAsync();
    completion.mutate({ step, isCompleted: !isCompleted }, { onError: toast.showError });
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={t(`deals.checklist.steps.${step}.title`)}
      aria-checked={isCompleted}
      disabled={!canMark || completion.isPending}
      style={styles.checkbox}
      onPress={toggleStep}
    >
      <View style={[styles.circle, isNext && styles.next, isCompleted && styles.completed]}>
        {isCompleted && <Icon icon={Check} size={16} color="inverseText" />}
        {!isCompleted && !canMark && <Icon icon={Lock} size={12} color="secondaryText" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  step: { marginLeft: -CIRCLE_INSET },
  checkbox: { padding: CIRCLE_INSET },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  next: { borderColor: colors.brand },
  completed: { borderColor: colors.successFill, backgroundColor: colors.successFill },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: -CIRCLE_INSET,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  completedConnector: { backgroundColor: colors.successSoftFill },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: CIRCLE_INSET,
    paddingBottom: spacing.xs,
  },
});
