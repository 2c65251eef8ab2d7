import { Linking } from 'react-native';
import { usePorts } from './services.ts';
import { useAction } from './useAction.ts';

const NOT_OPENED = "That page couldn't be opened. Please try again.";

/** Opens one of the server's own pages in the phone's browser. */
export function useOpenPage(path: '/privacy' | '/terms'): () => void {
  const { http } = usePorts();
  return useAction(() => Linking.openURL(http.baseUrl + path), { problem: NOT_OPENED }).run;
}
