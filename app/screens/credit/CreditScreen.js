import Landmark from 'lucide-react-native/icons/landmark';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SignInPrompt } from '../../components/account/SignInPrompt';
import { Column } from '../../components/base';
import { ApplicationList } from '../../components/credit/ApplicationList';
import { Simulator } from '../../components/credit/Simulator';
import { SimulatorFooter } from '../../components/credit/SimulatorFooter';
import { Screen, TabHeader } from '../../components/navigation';
import { SectionChips } from '../../components/navigation/SectionChips';
import { useSession } from '../../context/SessionContext';
import { spacing } from '../../design-system/tokens';
import { loanSchema } from '../../domain/credit';
import { buildVehicleLoan, REFERENCE_LOAN } from '../../domain/loan';
import { useValidatedForm } from '../../hooks/forms';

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
      <Column style={styles.sections}>
        <SectionChips
          labels={{
            simulator: t('credit.sections.simulator'),
            applications: t('credit.sections.applications'),
          }}
          section={section}
          onSelect={(name) => navigation.setParams({ section: name })}
        />
      </Column>
    </>
  );

  if (section === 'simulator') {
    return (
      <Screen
        header={header}
        footer={<SimulatorFooter form={form} vehiclePrice={vehiclePrice} />}
        gap="md"
        offlineMessage={t('credit.simulator.offline')}
      >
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
  sections: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
