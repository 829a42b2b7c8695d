import UserRound from 'lucide-react-native/icons/user-round';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext';
import { createPartyFromProfile } from '../../../domain/documents/formValues';
import { hasSameId } from '../../../domain/documents/party';
import { PARTY_ID_TYPES } from '../../../domain/documents/schemas';
import { useDocumentSets } from '../../../hooks/documents';
import { Button, Card, SectionHeader } from '../../base';
import { CheckboxField, TextField } from '../../forms';
import { IdFields, NAME_INPUT, OmittableTextField, PersonFields, useFieldProps } from './fields';

/** `step` is "seller" or "buyer", which is also the party's path in the form. */
export function PartyStep({ form, step: role }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { documentSets } = useDocumentSets({ shouldFetch: false });
  const { control } = form;
  const getFieldProps = useFieldProps(control, role);
  const [idType, isNameConfirmed] = useWatch({
    control,
    name: [`${role}.id_type`, `${role}.is_name_confirmed`],
  });
  // `compute` renders the step again only when its result changes, and not at each key.
  const isUserAParty = useWatch({
    control,
    compute: ({ seller, buyer }) => hasSameId(seller, user) || hasSameId(buyer, user),
  });

  function fillFromProfile() {
    form.reset({ ...form.getValues(), [role]: createPartyFromProfile(user, documentSets) });
  }

  return (
    <>
      {!isUserAParty && (
        <Button
          variant="outlined"
          icon={UserRound}
          label={t(`documents.steps.${role}.isMe`)}
          onPress={fillFromProfile}
        />
      )}
      <IdFields control={control} path={role} idTypes={PARTY_ID_TYPES} />
      {idType === 'NIT' ? (
        <CompanyFields control={control} role={role} />
      ) : (
        <NameFields control={control} role={role} isGuessed={isNameConfirmed !== null} />
      )}
      <TextField {...getFieldProps('address')} {...NAME_INPUT} />
      <TextField {...getFieldProps('city')} {...NAME_INPUT} />
      <TextField {...getFieldProps('phone')} inputMode="tel" autoComplete="off" />
    </>
  );
}

function NameFields({ control, role, isGuessed }) {
  const getFieldProps = useFieldProps(control, role);
  return (
    <>
      <TextField {...getFieldProps('given_names')} {...NAME_INPUT} />
      <TextField {...getFieldProps('first_surname')} {...NAME_INPUT} />
      <OmittableTextField {...getFieldProps('second_surname')} {...NAME_INPUT} />
      {isGuessed && <CheckboxField {...getFieldProps('is_name_confirmed')} />}
    </>
  );
}

function CompanyFields({ control, role }) {
  const { t } = useTranslation();
  const getFieldProps = useFieldProps(control, role);
  return (
    <>
      <TextField {...getFieldProps('company_name')} {...NAME_INPUT} />
      <Card gap="lg">
        <SectionHeader
          title={t('documents.representative')}
          subtitle={t('documents.representativeHint')}
        />
        <PersonFields control={control} path={`${role}.representative`} />
      </Card>
    </>
  );
}
