import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '#app/data/workout/plans.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { usePorts } from '#app/state/services.ts';
import { useConstraints } from '#app/state/workout/plans.ts';
import { useSetHidden } from '#app/state/workout/useSetHidden.ts';
import { useVoice } from '#app/state/workout/useVoice.ts';
import { useWorkoutGate } from '#app/state/workout/useWorkoutGate.ts';
import { ScreenFrame } from '#app/ui/Screen.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { space } from '#app/ui/tokens.ts';
import { describePart } from '#app/ui/workout/describe.ts';
import { GateSheet } from '#app/ui/workout/GateSheet.tsx';
import { SwapSheet } from '#app/ui/workout/SwapSheet.tsx';
import type { Workout } from '#core/plan/workout.ts';
import { fitted } from '#core/session/fitted.ts';
import { changeWorkout, pause, type Playback, resume } from '#core/session/playback.ts';
import { sceneOf } from '#core/session/scene.ts';
import { spokenAt } from './captions.ts';
import { copy } from './copy.ts';
import { Finishing } from './Finishing.tsx';
import { fitOf } from './fit.ts';
import { PlayerBody } from './PlayerBody.tsx';
import { PlayerControls } from './PlayerControls.tsx';
import { PlayerHeader } from './PlayerHeader.tsx';
import { QuitGuard } from './QuitGuard.tsx';
import { usePlayback } from './usePlayback.ts';

const COMPACT_BELOW_HEIGHT = 700;

export function Player({ plan, initial }: { plan: Plan; initial: Playback }): ReactNode {
  const navigation = useAppNavigation();
  const { haptics } = usePorts();
  const { isStacked } = useTheme();
  const constraints = useConstraints(plan);
  const setHidden = useSetHidden();
  const gate = useWorkoutGate({ hasJustPassed: initial.clockMs !== null });
  const [playback, apply] = usePlayback(plan.id, initial);
  const [isSwapping, setIsSwapping] = useState(false);
  const [isShort, setIsShort] = useState(false);

  const { workout, index } = playback;
  const scene = sceneOf(playback);
  const line = scene ? spokenAt(scene, workout) : copy.spoken.finished;
  const voice = useVoice(scene?.isPaused ? null : line);
  useEffect(() => haptics.play('tap'), [index, haptics]);

  if (!scene) return <Finishing planId={plan.id} playback={playback} />;

  const fit = fitOf({ isShort, isStacked });
  const isCompact = fit !== 'roomy';
  const carryOn = () => gate.pass(() => apply(resume));

  function startSwap() {
    apply(pause);
    setIsSwapping(true);
  }

  function endSwap(next: Workout) {
    setIsSwapping(false);
    apply((current) => changeWorkout(current, next));
    carryOn();
  }

  return (
    <View
      style={styles.player}
      onLayout={({ nativeEvent }) => setIsShort(nativeEvent.layout.height < COMPACT_BELOW_HEIGHT)}
    >
      <ScreenFrame exit="none">
        <PlayerHeader
          part={describePart(scene.segment, workout)}
          progress={scene.progress}
          voice={voice}
          onQuit={() => navigation.goBack()}
        />
        <PlayerBody scene={scene} workout={workout} fit={fit} />
        <View style={[styles.controls, isCompact && styles.compactControls]}>
          <PlayerControls
            scene={scene}
            isCompact={isCompact}
            apply={apply}
            onResume={carryOn}
            onSwap={startSwap}
          />
        </View>
      </ScreenFrame>
      <QuitGuard planId={plan.id} onAsk={() => apply(pause)} onStay={carryOn} />
      {gate.question && <GateSheet {...gate.question} />}
      {isSwapping && (
        <SwapSheet
          workout={workout}
          itemIndex={scene.segment.itemIndex}
          constraints={constraints}
          onSetHidden={setHidden}
          onSwap={endSwap}
          onClose={() => endSwap(fitted(workout, constraints) ?? workout)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
  controls: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  compactControls: { paddingHorizontal: space.xs, paddingTop: space.xs },
});
