import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { saveProfile } from '#app/data/profile.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { usePorts, useRecords } from '#app/state/services.ts';
import { useAction } from '#app/state/useAction.ts';
import { useOpenPage } from '#app/state/useOpenPage.ts';
import { Button } from '#app/ui/Button.tsx';
import { Hero } from '#app/ui/Hero.tsx';
import { Disclaimer } from '#app/ui/profile/Disclaimer.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { ConfirmSheet } from '#app/ui/Sheet.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { space } from '#app/ui/tokens.ts';
import { PosterArches } from '#app/ui/workout/PosterArches.tsx';
import { instantAt } from '#core/time/day.ts';
import { copy } from './copy.ts';

const PICTURED_MOVES = ['seated-march', 'standing-side-stretch', 'suitcase-march'];

export function Welcome({ onAccepted }: { onAccepted: () => void }): ReactNode {
  const { clock } = usePorts();
  const openPrivacy = useOpenPage('/privacy');
  const { isStacked } = useTheme();
  const records = useRecords();
  const navigation = useAppNavigation();
  const [isSigningIn, setIsSigningIn] = useState(false);

  const accept = useAction(async (goOn: () => void) => {
    await saveProfile(records, { disclaimerAcceptedAt: instantAt(clock.now()) });
    setIsSigningIn(false);
    goOn();
  });

  // Large text pushes the notes out of view, so there the buttons come after them.
  const actions = (
    <>
      <Button label={copy.accept} onPress={() => accept.run(onAccepted)} />
      <Button label={copy.haveAccount} variant="plain" onPress={() => setIsSigningIn(true)} />
    </>
  );

  return (
    <Screen exit="none" footer={!isStacked && actions}>
      <View style={styles.top}>
        <Hero title={copy.headline} subtitle={copy.lead}>
          <PosterArches exerciseIds={PICTURED_MOVES} />
        </Hero>
      </View>
      <Disclaimer onOpenPrivacy={openPrivacy} />
      {isStacked && actions}
      {isSigningIn && (
        <ConfirmSheet
          title={copy.signInTitle}
          message={copy.signIn}
          confirmLabel={copy.accept}
          onConfirm={() => accept.run(() => navigation.navigate('SignIn'))}
          onCancel={() => setIsSigningIn(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: space.md, paddingBottom: space.xxs },
});
