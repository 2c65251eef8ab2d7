import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { usePorts } from '#app/state/services.ts';
import { useAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { Row } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { copy } from './copy.ts';

/** At body size, since the terms are part of the price. */
export function Terms(): ReactNode {
  const { entitlements, http } = usePorts();
  const open = useAction((path: string) => Linking.openURL(http.baseUrl + path), {
    problem: copy.pageProblem,
  });
  return (
    <>
      <Text color="inkSoft">{copy.staysFree}</Text>
      <Text color="inkSoft">{copy.cancelling[entitlements.store]}</Text>
      <Row justify="center" gap="none" wraps>
        <Button label={copy.termsLink} variant="plain" onPress={() => open.run('/terms')} />
        <Button label={copy.privacyLink} variant="plain" onPress={() => open.run('/privacy')} />
      </Row>
    </>
  );
}
