import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';

import {
  ARMOR_STATES,
  RESTAMPABLE_PARTS,
  SERVICE_TYPES,
  VEHICLE_CLASSES,
} from '../../../domain/documents/schemas';
import { FUELS } from '../../../domain/listingForm';
import { Chip, Divider, Row, SectionHeader } from '../../base';
import { Field, NumberField, Picker, TextField } from '../../forms';
import {
  CODE_INPUT,
  NAME_INPUT,
  OmittableTextField,
  TranslatedChoiceField,
  useFieldProps,
} from './fields';

/** The fields follow the order of the licencia de tránsito. */
export function VehicleStep({ form: { control } }) {
  const { t } = useTranslation();
  const getFieldProps = useFieldProps(control, 'vehicle');
  return (
    <>
      <Row align="flex-start">
        <TextField flex={1} {...getFieldProps('make')} {...NAME_INPUT} />
        <TextField flex={1} {...getFieldProps('model')} {...NAME_INPUT} />
      </Row>
      <Row align="flex-start">
        <NumberField flex={1} {...getFieldProps('year')} format={String} />
        <NumberField flex={1} {...getFieldProps('displacement')} suffix={t('documents.units.cc')} />
      </Row>
      <TextField {...getFieldProps('color')} {...NAME_INPUT} />
      <TranslatedChoiceField
        {...getFieldProps('service_type')}
        values={SERVICE_TYPES}
        textKey="documents.serviceTypes"
      />
      <VehicleClassField {...getFieldProps('vehicle_class')} />
      <TextField {...getFieldProps('body_type')} {...NAME_INPUT} />
      <TranslatedChoiceField {...getFieldProps('fuel')} values={FUELS} textKey="common.fuels" />
      <NumberField {...getFieldProps('capacity')} />

      <Divider />
      <SectionHeader title={t('documents.partNumbers')} subtitle={t('documents.partNumbersHint')} />
      <TextField {...getFieldProps('engine_number')} {...CODE_INPUT} />
      <OmittableTextField {...getFieldProps('vin')} {...CODE_INPUT} />
      <OmittableTextField {...getFieldProps('serial_number')} {...CODE_INPUT} />
      <TextField {...getFieldProps('chassis_number')} {...CODE_INPUT} />
      <RestampedPartsField {...getFieldProps('restamped_parts')} />

      <Divider />
      <SectionHeader title={t('documents.licenceBack')} />
      <TranslatedChoiceField
        {...getFieldProps('armor')}
        values={ARMOR_STATES}
        textKey="documents.armorStates"
      />
      <TextField {...getFieldProps('registration_city')} {...NAME_INPUT} />
    </>
  );
}

function VehicleClassField(fieldProps) {
  const { t } = useTranslation();
  const options = VEHICLE_CLASSES.map((id) => ({ id, name: t(`documents.vehicleClasses.${id}`) }));
  return (
    <Field {...fieldProps}>
      {({ value, onChange, hasError }) => (
        <Picker
          label={fieldProps.label}
          options={options}
          value={options.find(({ id }) => id === value)}
          hasError={hasError}
          onChange={({ id }) => onChange(id)}
        />
      )}
    </Field>
  );
}

function RestampedPartsField(fieldProps) {
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      {({ value: parts, onChange }) => (
        <Row gap="sm" wrap>
          {RESTAMPABLE_PARTS.map((part) => (
            <Chip
              key={part}
              role="checkbox"
              label={t(`documents.parts.${part}`)}
              isSelected={parts.includes(part)}
              onPress={() => onChange(xor(parts, [part]))}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
