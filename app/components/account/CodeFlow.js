import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { codeSchema, contactSchema } from '../../domain/profile';
import { useRequestCode } from '../../hooks/account';
import { useValidatedForm } from '../../hooks/forms';
import { useSheetForm } from '../../hooks/sheetForm';
import { Button, Chip, Row, Text } from '../base';
import { TextField } from '../forms';

const CONTACT_INPUT_PROPS = {
  phone: { inputMode: 'tel', autoComplete: 'tel', placeholder: '300 123 4567' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
};

/** Asks for a contact on one of `channels`, then its code, and awaits `onVerify({ contact, code })`. */
export function CodeFlow({ channels, message, onVerify }) {
  const [sentContact, setSentContact] = useState(null);
  const contactForm = useSheetForm({
    draftKey: `contact:${channels.join()}`,
    schema: contactSchema,
    defaultValues: { contact: '' },
  });

  async function verifyCode(credentials) {
    await onVerify(credentials);
    contactForm.deleteDraft();
  }

  return sentContact ? (
    <CodeStep contact={sentContact} onVerify={verifyCode} onBack={() => setSentContact(null)} />
  ) : (
    <ContactStep channels={channels} message={message} form={contactForm} onSent={setSentContact} />
  );
}

function ContactStep({ channels, message, form, onSent }) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const [preferredChannel, setPreferredChannel] = useState(
    form.getValues('contact').includes('@') ? 'email' : 'phone',
  );
  const channel = channels.includes(preferredChannel) ? preferredChannel : channels[0];

  const submitContact = form.submitWith(async (values) => {
    await requestCode.mutateAsync(values.contact);
    onSent(values.contact);
  });

  return (
    <>
      <Text color="secondaryText">{message}</Text>
      {channels.length > 1 && (
        <Row role="radiogroup" gap="sm">
          {Object.keys(CONTACT_INPUT_PROPS).map((option) => (
            <Chip
              key={option}
              label={t(`account.channels.${option}`)}
              isSelected={option === channel}
              onPress={() => setPreferredChannel(option)}
            />
          ))}
        </Row>
      )}
      <TextField
        control={form.control}
        name="contact"
        label={t(`account.contactLabels.${channel}`)}
        enterKeyHint="send"
        onSubmitEditing={submitContact}
        {...CONTACT_INPUT_PROPS[channel]}
      />
      <Button label={t('account.sendCode')} isLoading={form.isSubmitting} onPress={submitContact} />
    </>
  );
}

function CodeStep({ contact, onVerify, onBack }) {
  const { t } = useTranslation();
  const toast = useToast();
  const requestCode = useRequestCode();
  const form = useValidatedForm({ schema: codeSchema, defaultValues: { code: '' } });
  const submitCode = form.submitWith(({ code }) => onVerify({ contact, code }));

  // A complete code, typed or autofilled, is sent without a press.
  const typedCode = codeSchema.safeParse(useWatch({ control: form.control })).data?.code;
  const submitTypedCode = useEffectEvent(submitCode);
  useEffect(() => {
    if (typedCode) submitTypedCode();
  }, [typedCode]);

  function resendCode() {
    requestCode.mutate(contact, {
      onSuccess: () => toast.showSuccess(t('account.codeResent')),
      onError: toast.showError,
    });
  }

  return (
    <>
      <Text color="secondaryText">{t('account.codeSentTo', { contact })}</Text>
      <TextField
        control={form.control}
        name="code"
        label={t('account.codeLabel')}
        hint={t('account.codeHint')}
        variant="title"
        inputStyle={{ textAlign: 'center', letterSpacing: 8 }}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button label={t('account.confirmCode')} isLoading={form.isSubmitting} onPress={submitCode} />
      <Row justify="space-between" wrap>
        <Button variant="link" isCompact label={t('account.changeContact')} onPress={onBack} />
        <Button
          variant="link"
          isCompact
          label={t('account.resendCode')}
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
      </Row>
    </>
  );
}
