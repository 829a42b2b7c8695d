import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRequireMember } from '../../context/SignInContext';
import { formatPercent } from '../../domain/numbers';
import { useExceededUsuryCap, useLenders } from '../../hooks/credit';
import { Button, Caption, Column, Icon, Row, Text } from '../base';

export function SimulatorFooter({ form, vehiclePrice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const lenderCount = useLenders().data?.length;
  const openApplicationForm = form.submitWith(({ amount, termMonths }) =>
    requireMember(() =>
      navigation.navigate('CreditApplicationForm', { amount, termMonths, vehiclePrice }),
    ),
  );

  return (
    <>
      <Button
        label={
          lenderCount
            ? t('credit.simulator.applyTo', { count: lenderCount })
            : t('credit.simulator.apply')
        }
        onPress={openApplicationForm}
      />
      <Column>
        <UsuryWarning control={form.control} />
        <Caption align="center">{t('credit.simulator.disclaimer')}</Caption>
      </Column>
    </>
  );
}

/** In the footer it is visible at any scroll offset, and its appearance moves no slider. */
function UsuryWarning({ control }) {
  const { t } = useTranslation();
  const exceededCap = useExceededUsuryCap(useWatch({ control, name: 'monthlyRate' }));
  if (exceededCap === null) return null;
  return (
    <Row accessible role="alert" aria-live="polite" gap="xs" justify="center">
      <Icon icon={TriangleAlert} size={16} color="warning" />
      <Text variant="captionStrong" color="warning" style={styles.warningText}>
        {t('credit.simulator.aboveUsuryCap', { cap: formatPercent(exceededCap, 2) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ warningText: { flexShrink: 1 } });
