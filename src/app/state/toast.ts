import { useSetAtom } from 'jotai';
import { memberAtom } from './memberAtom.ts';

export interface ToastMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const toastAtom = memberAtom<ToastMessage | null>(null);

export function useToast(): (message: ToastMessage) => void {
  return useSetAtom(toastAtom);
}
