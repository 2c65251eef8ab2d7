import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { Stack } from '#app/ui/layout.tsx';
import { draftOf } from '#app/ui/profile/profileDraft.ts';
import { ProgressBar } from '#app/ui/ProgressBar.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { size } from '#app/ui/tokens.ts';
import { DEFAULT_PROFILE } from '#core/records/kinds/profile.ts';
import { copy } from './copy.ts';
import { STEPS } from './steps.tsx';
import { useFinishOnboarding } from './useFinishOnboarding.ts';
import { Welcome } from './Welcome.tsx';

const WELCOME = 0;

export function OnboardingScreen(): ReactNode {
  const { control, handleSubmit } = useForm({ defaultValues: draftOf(DEFAULT_PROFILE) });
  const finish = useFinishOnboarding();
  const [number, setNumber] = useState(WELCOME);
  const step = STEPS[number - 1];
  const isLast = number === STEPS.length;

  const goOn = useAction(handleSubmit((draft) => (isLast ? finish(draft) : setNumber(number + 1))));

  useEffect(() => {
    if (number === WELCOME || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setNumber(number - 1);
      return true;
    });
    return () => subscription.remove();
  }, [number]);

  if (!step) return <Welcome onAccepted={() => setNumber(1)} />;
  return (
    <Screen
      key={number}
      title={step.title}
      subtitle={step.subtitle}
      onExit={() => setNumber(number - 1)}
      topBar={
        <View style={styles.progress}>
          <ProgressBar label={copy.progress(number, STEPS.length)} share={number / STEPS.length} />
        </View>
      }
      footer={<Button label={isLast ? copy.finish : copy.next} onPress={goOn.run} />}
    >
      <Stack gap="xl">
        <step.Fields control={control} />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, marginRight: size.button },
});
