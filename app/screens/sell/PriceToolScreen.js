import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, Column, PageIntro, Row } from '../../components/base';
import { QueryView } from '../../components/feedback';
import { VEHICLE_TYPE_ICONS } from '../../components/listings/vehicleTypeIcons';
import { Header, Screen } from '../../components/navigation';
import { NoPriceNotice } from '../../components/sell/priceGuide/NoPriceNotice';
import { PriceBands, PriceBandsSkeleton } from '../../components/sell/priceGuide/PriceBands';
import { PriceBreakdown } from '../../components/sell/priceGuide/PriceBreakdown';
import { MakeModelYearFields, UsageFields } from '../../components/sell/ValuationFields';
import { useRequireMember } from '../../context/SignInContext';
import { formatKm } from '../../domain/numbers';
import { EMPTY_VALUATION, valuationSchema } from '../../domain/valuation';
import { useValidatedForm } from '../../hooks/forms';
import { useHardwareBack } from '../../hooks/hardwareBack';
import { usePriceGuide } from '../../hooks/priceGuide';

export function PriceToolScreen({ navigation }) {
  const { t } = useTranslation();
  const [vehicleType, setVehicleType] = useState('car');
  const [valuation, setValuation] = useState(null);
  const form = useValidatedForm({ schema: valuationSchema, defaultValues: EMPTY_VALUATION });

  function changeVehicleType(nextType) {
    if (nextType === vehicleType) return;
    setVehicleType(nextType);
    form.setValue('make', null);
    form.setValue('model', null);
  }

  if (valuation) {
    return (
      <ValuationResult
        valuation={valuation}
        navigation={navigation}
        onBack={() => setValuation(null)}
      />
    );
  }
  return (
    <Screen
      title={t('sell.guide.title')}
      footer={<Button label={t('sell.tool.calculate')} onPress={form.submitWith(setValuation)} />}
    >
      <PageIntro title={t('sell.tool.question')} message={t('sell.tool.message')} />
      <Row role="radiogroup" aria-label={t('sell.tool.vehicleType')} gap="sm">
        {Object.entries(VEHICLE_TYPE_ICONS).map(([type, icon]) => (
          <Chip
            key={type}
            icon={icon}
            label={t(`common.vehicleTypes.${type}`)}
            isSelected={type === vehicleType}
            onPress={() => changeVehicleType(type)}
          />
        ))}
      </Row>
      <MakeModelYearFields form={form} vehicleType={vehicleType} />
      <UsageFields control={form.control} />
    </Screen>
  );
}

function ValuationResult({ valuation, navigation, onBack }) {
  const { t } = useTranslation();
  const requireMember = useRequireMember();
  const query = usePriceGuide(valuation);
  const { make, model, year, km } = valuation;
  const openForm = () => requireMember(() => navigation.navigate('VehicleForm', { valuation }));
  useHardwareBack(onBack);

  return (
    <Screen
      header={<Header title={t('sell.guide.title')} onBack={onBack} />}
      footer={query.data && <Button label={t('sell.tool.publish')} onPress={openForm} />}
    >
      <PageIntro title={`${make.name} ${model.name} ${year.name}`} message={formatKm(km)} />
      <QueryView query={query} skeleton={<PriceBandsSkeleton />}>
        {(guide) =>
          guide.prices ? (
            <Column gap="md">
              <PriceBands prices={guide.prices} selectedBand="balanced" />
              <PriceBreakdown guide={guide} vehicle={valuation} />
            </Column>
          ) : (
            <NoPriceNotice guide={guide} />
          )
        }
      </QueryView>
      <Button variant="link" label={t('sell.tool.changeDetails')} onPress={onBack} />
    </Screen>
  );
}
