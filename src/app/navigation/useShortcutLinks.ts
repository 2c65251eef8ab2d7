import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { incomingLinkAtom } from '#app/state/incomingLink.ts';
import { useAppNavigation } from './routes.ts';

const DESTINATIONS = {
  logInjection: 'LogInjection',
  startWorkout: 'StartWorkout',
  addWeight: 'AddWeight',
} as const;

/** Runs with the tabs, so a link that arrives during onboarding opens when that is finished. */
export function useShortcutLinks(): void {
  const navigation = useAppNavigation();
  const [link, setLink] = useAtom(incomingLinkAtom);

  useEffect(() => {
    if (!link || link.name === 'signIn') return;
    setLink(null);
    navigation.navigate(DESTINATIONS[link.name]);
  }, [link, setLink, navigation]);
}
