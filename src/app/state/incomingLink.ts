import { atom, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { type IncomingLink, readLink } from '#core/links.ts';
import { usePorts } from './services.ts';

/** A link waits here until the part of the app that it is for can take it, and clears it. */
export const incomingLinkAtom = atom<IncomingLink | null>(null);

export function useIncomingLinks(): void {
  const { links, crashes } = usePorts();
  const setLink = useSetAtom(incomingLinkAtom);

  useEffect(() => {
    const receive = (url: string | null) => {
      if (url) setLink(readLink(url));
    };
    links.initial().then(receive, (error: unknown) => crashes.report(error));
    return links.subscribe(receive);
  }, [links, crashes, setLink]);
}
