import type { ReactNode } from 'react';
import { usePorts } from '#app/state/services.ts';
import { useOpenPage } from '#app/state/useOpenPage.ts';
import { Button } from '#app/ui/Button.tsx';
import { Row } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { copy } from './copy.ts';

/** At body size, since the terms are part of the price. */
export function Terms(): ReactNode {
  const { entitlements } = usePorts();
  const openTerms = useOpenPage('/terms');
  const openPrivacy = useOpenPage('/privacy');
  return (
    <>
      <Text color="inkSoft">{copy.staysFree}</Text>
      <Text color="inkSoft">{copy.cancelling[entitlements.store]}</Text>
      <Row justify="center" gap="none" wraps>
        <Button label={copy.termsLink} variant="plain" onPress={openTerms} />
        <Button label={copy.privacyLink} variant="plain" onPress={openPrivacy} />
      </Row>
    </>
  );
}
