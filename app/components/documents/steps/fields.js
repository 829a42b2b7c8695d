/** Fields that several steps use. */
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PERSONAL_ID_TYPES } from '../../../domain/profile';
import { Button } from '../../base';
import { ChoiceField, Field, Input, TextField } from '../../forms';

/** For names and codes that a dictionary would only corrupt. */
export const NAME_INPUT = { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' };
export const CODE_INPUT = { ...NAME_INPUT, autoCapitalize: 'characters' };

/**
 * Returns `getFieldProps(name)`: the control, path, label and hint of a field in the object at
 * `path`, from the texts in `documents.fields`.
 */
export function useFieldProps(control, path) {
  const { t } = useTranslation();
  return (name) => ({
    control,
    name: `${path}.${name}`,
    label: t(`documents.fields.${name}`),
    hint: t(`documents.hints.${name}`, { defaultValue: '' }),
  });
}

/** Labels each of `values` with the text under the translation key `textKey`. */
export function TranslatedChoiceField({ values, textKey, ...fieldProps }) {
  const { t } = useTranslation();
  const options = values.map((value) => ({ value, label: t(`${textKey}.${value}`) }));
  return <ChoiceField options={options} {...fieldProps} />;
}

/** A required text that may instead be marked "No aplica", which is the value null. */
export function OmittableTextField({ control, name, label, hint, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <Field control={control} name={name} label={label} hint={hint}>
      {({ value, onChange, ...field }) => {
        const isOmitted = value === null;
        const action = t(isOmitted ? 'documents.typeValue' : 'documents.notApplicable');
        return (
          <Input
            aria-label={label}
            value={isOmitted ? t('documents.notApplicable') : value}
            readOnly={isOmitted}
            onChangeText={onChange}
            trailing={
              !value && (
                <Button
                  variant="link"
                  isCompact
                  label={action}
                  aria-label={`${label}: ${action}`}
                  onPress={() => onChange(isOmitted ? '' : null)}
                />
              )
            }
            {...field}
            {...inputProps}
          />
        );
      }}
    </Field>
  );
}

export function IdFields({ control, path, idTypes }) {
  const { t } = useTranslation();
  const getFieldProps = useFieldProps(control, path);
  const idType = useWatch({ control, name: `${path}.id_type` });
  return (
    <>
      <TranslatedChoiceField
        {...getFieldProps('id_type')}
        values={idTypes}
        textKey="common.idTypes"
      />
      <TextField
        {...getFieldProps('id_number')}
        {...CODE_INPUT}
        {...(idType === 'NIT' && {
          label: t('common.idTypes.NIT'),
          hint: t('documents.hints.nit'),
        })}
        inputMode={idType === 'PAS' ? 'text' : 'numeric'}
      />
    </>
  );
}

/** A company's representative, or a third person who files. */
export function PersonFields({ control, path }) {
  const getFieldProps = useFieldProps(control, path);
  return (
    <>
      <TextField {...getFieldProps('full_name')} {...NAME_INPUT} />
      <IdFields control={control} path={path} idTypes={PERSONAL_ID_TYPES} />
    </>
  );
}
