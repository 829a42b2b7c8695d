import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { getPlateVehicleType } from '../../../domain/plate';
import { Button, Column, Notice, PageIntro, Tag } from '../../base';
import { PlateField } from '../../forms';
import { VEHICLE_TYPE_ICONS } from '../../listings/vehicleTypeIcons';
import { MakeModelYearFields } from '../ValuationFields';

export function PlateStep({ listingForm: { form, plateStatus, isPublished }, navigation }) {
  const { t } = useTranslation();
  return (
    <>
      <PageIntro
        title={t(isPublished ? 'sell.plate.editTitle' : 'sell.plate.title')}
        message={t(isPublished ? 'sell.plate.immutable' : 'sell.plate.message')}
      />
      <PlateField control={form.control} name="plate" readOnly={isPublished} />
      <PlateStatus {...plateStatus} navigation={navigation} />
      <MakeModelYearFields
        form={form}
        vehicleType={getPlateVehicleType(plateStatus.plate) ?? undefined}
      />
    </>
  );
}

function PlateStatus({ plate, isChecked, isTaken, duplicateListingId, navigation }) {
  const { t } = useTranslation();
  const vehicleType = getPlateVehicleType(plate);
  if (!vehicleType) return null;

  if (duplicateListingId) {
    return (
      <Notice role="alert" tone="brand" message={t('sell.plate.own')}>
        <Button
          variant="link"
          isCompact
          label={t('sell.plate.openOwn')}
          onPress={() => navigation.navigate('ManageListing', { listingId: duplicateListingId })}
        />
      </Notice>
    );
  }
  if (isTaken) {
    return (
      <Notice
        role="alert"
        tone="warning"
        icon={ShieldAlert}
        title={t('sell.plate.taken')}
        message={t('sell.plate.takenMessage')}
      >
        <Button
          variant="link"
          isCompact
          label={t('sell.plate.claim')}
          onPress={() => navigation.navigate('ClaimPlate', { plate })}
        />
      </Notice>
    );
  }
  const typeName = t(`common.vehicleTypes.${vehicleType}`);
  return (
    <Column align="center" aria-live="polite">
      <Tag
        icon={VEHICLE_TYPE_ICONS[vehicleType]}
        tone={isChecked ? 'success' : 'neutral'}
        label={isChecked ? t('sell.plate.available', { typeName }) : typeName}
      />
    </Column>
  );
}
