import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { isVoiceMutedSlot } from '#app/data/workout/playback.ts';
import { slotAtom } from '#app/state/liveAtom.ts';
import { servicesAtom } from '#app/state/services.ts';
import { useAction } from '#app/state/useAction.ts';

const isMutedAtom = slotAtom(isVoiceMutedSlot);

export interface Voice {
  isMuted: boolean;
  toggle: () => void;
}

/** Says `line` each time that it changes. Null falls silent. */
export function useVoice(line: string | null): Voice {
  const { database, ports } = useAtomValue(servicesAtom);
  const isMuted = useAtomValue(isMutedAtom);
  const audible = isMuted === false ? line : null;

  useEffect(() => {
    if (audible === null) ports.speech.stop();
    else ports.speech.say(audible);
  }, [audible, ports]);

  const toggle = useAction(() => isVoiceMutedSlot.write(database, !isMuted));
  return { isMuted: isMuted === true, toggle: toggle.run };
}
