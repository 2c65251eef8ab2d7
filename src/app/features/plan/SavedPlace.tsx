import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { type ReactNode, useMemo } from 'react';
import type { Plan } from '#app/data/workout/plans.ts';
import { playbackSlot, readPlayback } from '#app/data/workout/playback.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { servicesAtom } from '#app/state/services.ts';
import { Fill, Row, Stack } from '#app/ui/layout.tsx';
import { Loading } from '#app/ui/states.tsx';
import { Text } from '#app/ui/Text.tsx';
import { describePart } from '#app/ui/workout/describe.ts';
import { MovePoster, THUMBNAIL_SIZE } from '#app/ui/workout/MovePoster.tsx';
import { sceneOf } from '#core/session/scene.ts';
import { copy } from './copy.ts';

function Place({ plan }: { plan: Plan }): ReactNode {
  const playbackAtom = useMemo(
    () =>
      liveAtom([playbackSlot.topic, 'profile'], (_records, get) =>
        readPlayback(get(servicesAtom), plan),
      ),
    [plan],
  );
  const playback = useAtomValue(playbackAtom);
  if (playback === undefined) return <Loading />;
  if (playback === null) return <Text>{copy.review.unfit}</Text>;

  const scene = sceneOf(playback);
  if (!scene) return null;
  const { segment, progress } = scene;
  return (
    <Stack gap="sm">
      <Text variant="figure">
        {copy.card.left(Math.ceil(playback.workout.totalMinutes * (1 - progress)))}
      </Text>
      <Row stacks>
        <MovePoster exerciseId={segment.exercise.id} size={THUMBNAIL_SIZE} />
        <Fill>
          <Text variant="button">{segment.exercise.name}</Text>
          <Text color="inkSoft">{describePart(segment, playback.workout)}</Text>
        </Fill>
      </Row>
    </Stack>
  );
}

/** Where a paused workout will resume. It rests while out of sight, as the player saves often. */
export function SavedPlace({ plan }: { plan: Plan }): ReactNode {
  return useIsFocused() ? <Place plan={plan} /> : null;
}
