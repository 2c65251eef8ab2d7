import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { usePorts } from '#app/state/services.ts';
import { Button } from '#app/ui/Button.tsx';
import { Stack } from '#app/ui/layout.tsx';
import { Loading } from '#app/ui/states.tsx';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { size } from '#app/ui/tokens.ts';
import { IDENTITY_PROVIDERS } from '#core/access/signIn.ts';
import { signInCopy as copy } from './copy.ts';
import { askProviderAtom, workingOnAtom } from './signInSteps.ts';

export function ProviderButtons(): ReactNode {
  const { identity } = usePorts();
  const { scheme } = useTheme();
  const workingOn = useAtomValue(workingOnAtom);
  const ask = useSetAtom(askProviderAtom);

  const providers = IDENTITY_PROVIDERS.filter((provider) => identity[provider]);
  if (providers.length === 0) return null;
  if (workingOn === 'provider') return <Loading />;

  return (
    <Stack gap="sm">
      <Text variant="caption" color="inkSoft" align="center">
        {copy.or}
      </Text>
      {providers.map((provider) => {
        const OwnButton = identity[provider]?.Button;
        const onPress = () => void ask(provider);
        return OwnButton ? (
          <OwnButton key={provider} scheme={scheme} height={size.button} onPress={onPress} />
        ) : (
          <Button
            key={provider}
            label={copy.continueWith(provider)}
            variant="outlined"
            onPress={onPress}
          />
        );
      })}
    </Stack>
  );
}
