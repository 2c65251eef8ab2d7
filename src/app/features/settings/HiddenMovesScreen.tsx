import { useAtomValue } from 'jotai';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { profileAtom } from '#app/state/profile.ts';
import { useSetHidden } from '#app/state/workout/useSetHidden.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { EmptyState } from '#app/ui/states.tsx';
import { MovePoster, THUMBNAIL_SIZE } from '#app/ui/workout/MovePoster.tsx';
import { findExercise } from '#core/catalog/catalog.ts';
import { copy } from './copy.ts';

function HiddenMove({ name }: { name: string }): ReactNode {
  const setHidden = useSetHidden();
  const exercise = findExercise(name);
  const title = exercise?.name ?? copy.hiddenKind(name);
  return (
    <Card
      title={title}
      accessory={exercise && <MovePoster exerciseId={name} size={THUMBNAIL_SIZE} />}
    >
      <Button
        label={copy.showAgain}
        spokenLabel={`${copy.showAgain}: ${title}`}
        variant="tinted"
        onPress={() => setHidden(name, false)}
      />
    </Card>
  );
}

export function HiddenMovesScreen(): ReactNode {
  const { hiddenMoves } = useAtomValue(profileAtom);
  return (
    <Screen title={copy.hidden} subtitle={copy.hiddenLead}>
      {hiddenMoves.length === 0 && (
        <EmptyState icon={Eye} title={copy.noneHiddenTitle} message={copy.noneHidden} />
      )}
      {hiddenMoves.map((name) => (
        <HiddenMove key={name} name={name} />
      ))}
    </Screen>
  );
}
