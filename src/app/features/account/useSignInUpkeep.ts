import { atom, useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { incomingLinkAtom } from '#app/state/incomingLink.ts';
import { servicesAtom, usePorts } from '#app/state/services.ts';
import { toastAtom } from '#app/state/toast.ts';
import { useRetry } from '#app/state/useRetry.ts';
import { signInCopy as copy, type SignInProblem } from './copy.ts';
import { readSignInStage } from './signInStage.ts';
import { signInStatusAtom, takeStepAtom } from './signInSteps.ts';

/** A link can arrive over any screen, so its outcome is told in a toast. */
const followLinkAtom = atom(null, async (get, set, linkSecret: string) => {
  const tell = (text: string) => set(toastAtom, { text });
  const refuse = (problem: SignInProblem) => tell(`${copy.couldNot}. ${copy.problems[problem]}`);

  const { name } = await readSignInStage(get(servicesAtom));
  if (name === 'choose') {
    refuse('strayLink');
  } else if (name === 'code') {
    const status = await set(takeStepAtom, { kind: 'email', proof: { linkSecret } });
    if (status.state === 'stopped') refuse(status.problem);
    if (status.state === 'waiting') tell(copy.waiting.title);
  } else {
    tell(copy.alreadySignedIn);
  }
});

/** Follows sign-in links and retries a waiting sign-in, whichever screen is open. */
export function useSignInUpkeep(): void {
  const { crashes } = usePorts();
  const [link, setLink] = useAtom(incomingLinkAtom);
  const status = useAtomValue(signInStatusAtom);
  const takeStep = useSetAtom(takeStepAtom);
  const followLink = useSetAtom(followLinkAtom);

  useEffect(() => {
    if (link?.name !== 'signIn') return;
    setLink(null);
    if (link.fragment) followLink(link.fragment).catch((error: unknown) => crashes.report(error));
  }, [link, setLink, followLink, crashes]);

  useRetry(status.state === 'waiting' ? status.tries : 0, () => {
    if (status.state === 'waiting') void takeStep(status.step);
  });
}
