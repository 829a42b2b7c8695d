import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRequireMember } from '../../context/SignInContext';
import { colors, radii, spacing } from '../../design-system/tokens';
import { STEPS } from '../../domain/documents/schemas';
import { getPlateVehicleType } from '../../domain/plate';
import { useDocumentDraft } from '../../hooks/documents';
import { Button, ButtonRow, Caption, Card, Column, Heading, PlateBadge, Row, Text } from '../base';
import { ConfirmSheet } from '../feedback';
import { PageThumbnail } from './PageThumbnail';

/** Starts a set, or resumes the draft. `isCompact` drops the illustration. */
export function NewSetCard({ isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const draft = useDocumentDraft();
  const openForm = () => requireMember(() => navigation.navigate('DocumentForm'));

  if (draft.value && getPlateVehicleType(draft.value.values.plate)) {
    return (
      <DraftCard draft={draft.value} onResume={openForm} onDiscard={() => draft.saveValue(null)} />
    );
  }
  return (
    <Card gap="lg">
      {!isCompact && (
        <Row justify="center" style={styles.illustration}>
          <PageThumbnail style={styles.leftPage} />
          <PageThumbnail style={styles.middlePage} />
          <PageThumbnail style={styles.rightPage} />
        </Row>
      )}
      <Column gap="xs">
        <Heading variant={isCompact ? 'subheading' : 'heading'}>
          {t('documents.introTitle')}
        </Heading>
        <Text variant={isCompact ? 'caption' : 'body'} color="secondaryText">
          {t('documents.introMessage')}
        </Text>
      </Column>
      <Button label={t('documents.start')} onPress={openForm} />
    </Card>
  );
}

function DraftCard({ draft, onResume, onDiscard }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card gap="lg">
      <Row>
        <Column flex={1}>
          <Heading variant="subheading">{t('documents.draftTitle')}</Heading>
          <Caption>
            {t('common.stepOf', { step: STEPS.indexOf(draft.step) + 1, stepCount: STEPS.length })}
          </Caption>
        </Column>
        <PlateBadge plate={draft.values.plate} />
      </Row>
      <ButtonRow>
        <Button
          flex={1}
          variant="secondary"
          label={t('documents.discard')}
          onPress={() => setIsConfirming(true)}
        />
        <Button flex={1} label={t('common.continue')} onPress={onResume} />
      </ButtonRow>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('documents.discardTitle')}
          message={t('documents.discardMessage')}
          confirmLabel={t('documents.confirmDiscard')}
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: {
    paddingVertical: spacing.xl,
    borderRadius: radii.control,
    backgroundColor: colors.brandTint,
  },
  leftPage: { transform: [{ rotate: '-10deg' }, { translateY: spacing.xs }] },
  middlePage: { zIndex: 1, transform: [{ scale: 1.25 }] },
  rightPage: { transform: [{ rotate: '10deg' }, { translateY: spacing.xs }] },
});
