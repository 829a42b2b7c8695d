import * as Haptics from 'expo-haptics';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast } from '../components/feedback/Toast';
import { getErrorText } from '../i18n/errorText';

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext(null);

/** Returns `{ showSuccess(message), showError(errorOrMessage) }`. */
export function useToast() {
  return use(ToastContext);
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo(
    () => ({
      showSuccess(message) {
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
        setToast({ message, isError: false });
      },
      showError(error) {
        const message = typeof error === 'string' ? error : getErrorText(error);
        setToast({ message, isError: true });
      },
    }),
    [],
  );

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
