import { useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Notice } from '#app/ui/Notice.tsx';
import { signInCopy as copy } from './copy.ts';
import { signInStatusAtom } from './signInSteps.ts';

export function SignInNotice(): ReactNode {
  const status = useAtomValue(signInStatusAtom);
  const problem = status.state === 'stopped' ? copy.problems[status.problem] : null;

  if (status.state === 'waiting') return <Notice icon={CloudOff} {...copy.waiting} />;
  return problem && <Notice tone="danger" title={copy.couldNot} message={problem} />;
}
