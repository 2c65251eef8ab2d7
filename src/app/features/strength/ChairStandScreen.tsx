import { type ReactNode, useState } from 'react';
import { CountForm } from './CountForm.tsx';
import { CountIntro } from './CountIntro.tsx';
import { CountTimer } from './CountTimer.tsx';
import { useCountTimer } from './useCountTimer.ts';

export function ChairStandScreen(): ReactNode {
  const timer = useCountTimer();
  const [skipsTimer, setSkipsTimer] = useState(false);

  if (skipsTimer || timer.phase === 'finish') return <CountForm />;
  if (timer.phase === null) {
    return <CountIntro onStart={timer.start} onEnter={() => setSkipsTimer(true)} />;
  }
  return <CountTimer phase={timer.phase} secondsLeft={timer.secondsLeft} onStop={timer.stop} />;
}
