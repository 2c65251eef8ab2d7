import { useAtom } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { toastAtom } from '#app/state/toast.ts';
import { Toast, ToastContext } from '#app/ui/Toast.tsx';
import { SECOND_MS } from '#core/time/day.ts';

const READING_MS = 4 * SECOND_MS;
const ACTING_MS = 10 * SECOND_MS;

export function Toasts({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useAtom(toastAtom);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(null), toast.action ? ACTING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  const action = toast?.action && {
    label: toast.action.label,
    onPress: () => {
      setToast(null);
      toast.action?.onPress();
    },
  };
  return (
    <ToastContext value={toast && <Toast text={toast.text} action={action} />}>
      {children}
    </ToastContext>
  );
}
