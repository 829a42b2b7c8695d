import Calculator from 'lucide-react-native/icons/calculator';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { VehicleTypeField } from '../../components/catalog/CatalogFields';
import { CacheAge, EmptyState, QueryView } from '../../components/feedback';
import { AmountField } from '../../components/forms';
import { Screen } from '../../components/navigation';
import { TransferBreakdown } from '../../components/tools/TransferBreakdown';
import { TransferRates } from '../../components/tools/TransferRates';
import { getTransferRates, transferFormSchema } from '../../domain/transferCost';
import { useValidatedForm } from '../../hooks/forms';
import { useRegulatoryRates } from '../../hooks/regulatoryRates';

export function TransferCostScreen({ route }) {
  const { t } = useTranslation();
  const ratesQuery = useRegulatoryRates();
  const { control } = useValidatedForm({
    schema: transferFormSchema,
    mode: 'onTouched',
    // A deep link gives its parameters as text.
    defaultValues: {
      price: Number(route.params?.price) || null,
      vehicleType: route.params?.vehicleType === 'motorcycle' ? 'motorcycle' : 'car',
    },
  });
  const values = useWatch({ control });
  const price = transferFormSchema.safeParse(values).data?.price;

  function renderResult(allRates) {
    const rates = getTransferRates(allRates, values.vehicleType);
    if (!rates) {
      return (
        <EmptyState
          icon={Calculator}
          title={t('catalog.noRatesTitle')}
          message={t('catalog.noRatesMessage')}
        />
      );
    }
    return (
      <>
        <TransferBreakdown price={price} rates={rates} />
        <TransferRates rates={rates} />
      </>
    );
  }

  return (
    <Screen title={t('catalog.transferCostTitle')} gap="md" onRefresh={ratesQuery.refetch}>
      <VehicleTypeField control={control} name="vehicleType" />
      <AmountField control={control} name="price" label={t('catalog.salePrice')} />
      <CacheAge query={ratesQuery} />
      <QueryView query={ratesQuery}>{renderResult}</QueryView>
    </Screen>
  );
}
