import { useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '#app/ui/Notice.tsx';
import { signInCopy as copy } from './copy.ts';
import { signInStatusAtom } from './signInSteps.ts';

export function SignInNotice(): ReactNode {
  const status = useAtomValue(signInStatusAtom);
  const problem = status.state === 'stopped' ? copy.problems[status.problem] : null;

  useEffect(() => {
    if (problem) AccessibilityInfo.announceForAccessibility(`${copy.couldNot}. ${problem}`);
  }, [problem]);

  if (status.state === 'waiting') return <Notice icon={CloudOff} {...copy.waiting} />;
  return problem && <Notice tone="danger" title={copy.couldNot} message={problem} />;
}
