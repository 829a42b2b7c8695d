import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  canReopenListing,
  countCompletedSteps,
  findNextStep,
  listPartyRoles,
} from '../../domain/introductions';
import { formatPesos } from '../../domain/money';
import { formatTimeAgo } from '../../i18n/dates';
import { Card, Column, DetailRow, Divider, Text } from '../base';
import { VehicleRow } from '../listings/VehicleRow';
import { IntroductionStatusTag } from './IntroductionStatusTag';

export function IntroductionCard({ introduction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, status, listing, amount } = introduction;
  const otherRoles = listPartyRoles(introduction).filter((role) => role !== introduction.role);

  return (
    <Card onPress={() => navigation.navigate('Introduction', { introductionId: id })}>
      <VehicleRow
        isLarge
        vehicle={listing}
        subtitle={`${formatPesos(amount)} · ${formatTimeAgo(introduction.created_at)}`}
      >
        <IntroductionStatusTag status={status} />
      </VehicleRow>
      {status !== 'failed' && (
        <>
          <Divider />
          <Column gap="xs">
            {otherRoles.map((role) => (
              <DetailRow
                key={role}
                label={t(`deals.introduction.roles.${role}`)}
                value={introduction[role]?.full_name ?? t('deals.introduction.deletedParty')}
              />
            ))}
            <ChecklistProgress introduction={introduction} />
          </Column>
        </>
      )}
      {canReopenListing(introduction) && (
        <>
          <Divider />
          <Text variant="captionStrong" color="link">
            {t('deals.introductions.reopenPrompt')}
          </Text>
        </>
      )}
    </Card>
  );
}

function ChecklistProgress({ introduction }) {
  const { t } = useTranslation();
  const nextStep = findNextStep(introduction);
  return (
    <DetailRow
      label={
        nextStep
          ? t('deals.introductions.nextStep', {
              step: t(`deals.checklist.steps.${nextStep}.title`),
            })
          : t('deals.introductions.allStepsCompleted')
      }
      value={t('deals.checklist.progress', {
        completedCount: countCompletedSteps(introduction),
        stepCount: introduction.checklist.length,
      })}
    />
  );
}
