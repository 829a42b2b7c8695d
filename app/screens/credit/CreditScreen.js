import Landmark from 'lucide-react-native/icons/landmark';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SignInPrompt } from '../../components/account/SignInPrompt';
import { Chip, Row } from '../../components/base';
import { ApplicationList } from '../../components/credit/ApplicationList';
import { Simulator } from '../../components/credit/Simulator';
import { Screen, TabHeader } from '../../components/navigation';
import { useSession } from '../../context/SessionContext';
import { spacing } from '../../design-system/tokens';
import { loanSchema } from '../../domain/credit';
import { buildVehicleLoan, REFERENCE_LOAN } from '../../domain/loan';
import { useValidatedForm } from '../../hooks/forms';

const SECTIONS = ['simulator', 'applications'];

export function CreditScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const section = route.params?.section === 'applications' ? 'applications' : 'simulator';
  const vehiclePrice = Number(route.params?.vehiclePrice) || null;
  // The form lives here so that its values outlast a visit to the other section.
  const form = useValidatedForm({
    schema: loanSchema,
    defaultValues: REFERENCE_LOAN,
    mode: 'onChange',
  });
  const { reset } = form;

  useEffect(() => {
    const vehicleLoan = buildVehicleLoan(vehiclePrice);
    if (vehicleLoan) reset(vehicleLoan);
  }, [reset, vehiclePrice]);

  const header = (
    <>
      <TabHeader title={t('common.tabs.Credit')} />
      <Row role="radiogroup" aria-label={t('common.tabs.Credit')} gap="sm" style={styles.sections}>
        {SECTIONS.map((name) => (
          <Chip
            key={name}
            label={t(`credit.sections.${name}`)}
            isSelected={name === section}
            onPress={() => navigation.setParams({ section: name })}
          />
        ))}
      </Row>
    </>
  );

  if (section === 'simulator') {
    return (
      <Screen header={header} gap="md" offlineMessage={t('credit.simulator.offline')}>
        <Simulator form={form} vehiclePrice={vehiclePrice} />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={!user}>
      {user ? (
        <ApplicationList onSimulate={() => navigation.setParams({ section: 'simulator' })} />
      ) : (
        <SignInPrompt icon={Landmark} message={t('credit.applications.signIn')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
