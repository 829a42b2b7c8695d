import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from '../context/ToastContext';

/** Returns `openLink(url)`, which says so when no app on the phone handles the URL. */
export function useOpenLink() {
  const { t } = useTranslation();
  const toast = useToast();
  return (url) => Linking.openURL(url).catch(() => toast.showError(t('common.linkFailed')));
}
