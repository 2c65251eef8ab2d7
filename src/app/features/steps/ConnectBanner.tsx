import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '#app/state/services.ts';
import { useToast } from '#app/state/toast.ts';
import { refreshStepsAtom, useHealthAccess } from '#app/state/tracking/steps.ts';
import { useSlowAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { Fill, Row } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { space } from '#app/ui/tokens.ts';
import { copy } from './copy.ts';

/** Shown for as long as no steps arrive from the phone's health store. */
export function ConnectBanner(): ReactNode {
  const { colors } = useTheme();
  const { steps } = usePorts();
  const { link, request } = useHealthAccess();
  const refresh = useSetAtom(refreshStepsAtom);
  const toast = useToast();

  const connect = useSlowAction(
    async () => {
      const outcome = await request();
      if (outcome !== link) return;
      if (outcome === 'unavailable') {
        toast({ text: copy.connect.stillUnavailable });
        return;
      }

      // Both systems stop asking after a refusal, and then only their settings can change it.
      await steps.openSettings();
      await refresh();
    },
    { problem: copy.connect.problem },
  );

  if (link === undefined || link === 'connected') return null;
  return (
    <View role="status" style={[styles.banner, { borderColor: colors.sunken }]}>
      <Row stacks>
        <Fill>
          <Text variant="caption" color="inkSoft">
            {copy.connect.help[link]}
          </Text>
        </Fill>
        <Button
          label={copy.connect.action}
          variant="outlined"
          tone="steps"
          isBusy={connect.isRunning}
          onPress={connect.run}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: space.sm, borderTopWidth: 1, borderBottomWidth: 1 },
});
