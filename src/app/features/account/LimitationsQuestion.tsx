import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import type { Limitations } from '#app/data/account/adoptAccount.ts';
import { guestLimitationsAtom, useAccountActions } from '#app/state/account/account.ts';
import { profileAtom } from '#app/state/profile.ts';
import { useAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Row, Stack } from '#app/ui/layout.tsx';
import { Pill } from '#app/ui/Pill.tsx';
import { limitNames } from '#app/ui/profile/limitNames.ts';
import { Sheet } from '#app/ui/Sheet.tsx';
import { Text } from '#app/ui/Text.tsx';
import { bothLimitations } from './bothLimitations.ts';
import { limitationsCopy as copy } from './copy.ts';

function Version({ title, limitations, limits }: Limitations & { title: string }): ReactNode {
  return (
    <Card title={title}>
      {limitations !== '' && <Text>{limitations}</Text>}
      <Row gap="xs" wraps>
        {limitNames(limits).map((name) => (
          <Pill key={name} text={name} />
        ))}
      </Row>
    </Card>
  );
}

/** Follows a sign-in that found two sets of limitations. Closing it keeps both, which is the safe choice. */
export function LimitationsQuestion(): ReactNode {
  const phones = useAtomValue(guestLimitationsAtom);
  const { limitations, limits } = useAtomValue(profileAtom);
  const settle = useAction(useAccountActions().settleLimitations);
  if (!phones) return null;

  const accounts = { limitations, limits };
  const keepBoth = () => settle.run(bothLimitations(accounts, phones));
  return (
    <Sheet title={copy.title} onClose={keepBoth}>
      <Text>{copy.intro}</Text>
      <Version title={copy.account} {...accounts} />
      <Version title={copy.phone} {...phones} />
      <Stack gap="xs">
        <Button label={copy.keepBoth} onPress={keepBoth} />
        <Button label={copy.keepAccounts} variant="tinted" onPress={() => settle.run(null)} />
        <Button label={copy.keepPhones} variant="tinted" onPress={() => settle.run(phones)} />
      </Stack>
    </Sheet>
  );
}
