import { useTranslation } from 'react-i18next';
import { useWatch } from 'react-hook-form';

import { MemberGate } from '../../components/account/MemberGate';
import { PrivacyPolicyLink } from '../../components/account/PrivacyPolicyLink';
import { Button, Column, PageIntro } from '../../components/base';
import { CityField } from '../../components/catalog/CatalogFields';
import { CheckboxField, ChoiceField, DiscardChangesGuard, TextField } from '../../components/forms';
import { Screen } from '../../components/navigation';
import { useSession } from '../../context/SessionContext';
import { useSignInFlow } from '../../context/SignInContext';
import { useToast } from '../../context/ToastContext';
import { formatPhone } from '../../domain/identity';
import { PERSONAL_ID_TYPES, profileSchema } from '../../domain/profile';
import { useUpdateProfile } from '../../hooks/account';
import { useValidatedForm } from '../../hooks/forms';

export function EditProfileScreen({ navigation }) {
  const { user } = useSession();
  return user ? <ProfileForm user={user} navigation={navigation} /> : <MemberGate />;
}

function ProfileForm({ user, navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { resumeAction } = useSignInFlow();
  const updateProfile = useUpdateProfile();
  const isFirstTime = !user.is_profile_complete;
  const { control, ...form } = useValidatedForm({
    schema: profileSchema,
    defaultValues: {
      full_name: user.full_name,
      id_type: user.id_type || 'CC',
      id_number: user.id_number,
      city: user.city,
      unverified_phone: formatPhone(user.unverified_phone),
      privacy_accepted: !isFirstTime,
    },
  });
  const isPassport = useWatch({ control, name: 'id_type' }) === 'PAS';

  const saveProfile = form.submitWith(async (profile) => {
    await updateProfile.mutateAsync(profile);
    toast.showSuccess(t('account.profileSaved'));
    navigation.goBack();
    if (isFirstTime) resumeAction();
  });

  return (
    <Screen
      title={t(isFirstTime ? 'account.completeProfile' : 'account.editProfile')}
      footer={
        <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={saveProfile} />
      }
    >
      <PageIntro title={t('account.profileTitle')} message={t('account.profileMessage')} />
      <TextField
        control={control}
        name="full_name"
        label={t('account.fullName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <ChoiceField
        control={control}
        name="id_type"
        label={t('account.idType')}
        options={PERSONAL_ID_TYPES.map((value) => ({ value, label: t(`common.idTypes.${value}`) }))}
      />
      <TextField
        control={control}
        name="id_number"
        label={t('account.idNumber')}
        inputMode={isPassport ? 'text' : 'numeric'}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <CityField control={control} name="city" />
      {!user.phone && (
        <TextField
          control={control}
          name="unverified_phone"
          label={t('account.contactPhone')}
          hint={t('account.contactPhoneHint')}
          inputMode="tel"
          autoComplete="tel"
        />
      )}
      {isFirstTime && (
        <Column>
          <CheckboxField
            control={control}
            name="privacy_accepted"
            label={t('account.privacyConsent')}
          />
          <PrivacyPolicyLink />
        </Column>
      )}
      <DiscardChangesGuard hasChanges={form.formState.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
