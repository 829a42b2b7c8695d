import Sparkles from 'lucide-react-native/icons/sparkles';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getVehicleTitle } from '../../../domain/documents/documentSet';
import { usePlatePrefill } from '../../../hooks/documentForm';
import { Notice } from '../../base';
import { PlateField } from '../../forms';

export function PlateStep({ form: { control } }) {
  const { t } = useTranslation();
  const findPrefill = usePlatePrefill();
  const prefill = findPrefill(useWatch({ control, name: 'plate' }));
  return (
    <>
      <PlateField control={control} name="plate" />
      {prefill && (
        <Notice
          tone="success"
          icon={Sparkles}
          title={getVehicleTitle(prefill.vehicle)}
          message={t('documents.knownPlate')}
        />
      )}
      <Notice title={t('documents.haveAtHand')} message={t('documents.haveAtHandMessage')} />
    </>
  );
}
