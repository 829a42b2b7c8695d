import { i18n } from '.';

/** Returns the user's text for an ApiError, one of its items, or any other Error. */
export function getErrorText(error) {
  const serverDetail = error.detail ?? error.errors?.[0].detail;
  if (i18n.exists(`errors.${error.code}`)) return i18n.t(`errors.${error.code}`);
  return serverDetail ?? i18n.t('errors.error');
}

/** Translates a form error whose message came from `createMessage`. */
export function getFieldErrorText({ message }) {
  if (!message?.startsWith('{')) return i18n.t('errors.invalid');
  const { key, values } = JSON.parse(message);
  return i18n.t(key, values);
}
