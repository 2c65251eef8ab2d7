import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { profileAtom } from '#app/state/profile.ts';
import { useAction } from '#app/state/useAction.ts';
import { Button, IconButton } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { InfoRow, RowGroup } from '#app/ui/rows.tsx';
import { Stepper } from '#app/ui/Stepper.tsx';
import { MAX_MINUTES, MIN_MINUTES } from '#core/plan/workout.ts';
import { copy } from './copy.ts';
import { EnergyChoice } from './EnergyChoice.tsx';
import { type Answers, useCheckIn } from './useCheckIn.ts';

const MINUTE_STOPS = [MIN_MINUTES, 5, 10, 15, 20, 25, 30, 40, 45, MAX_MINUTES];

interface FormProps {
  earlier: Answers | null;
  onSave: (answers: Answers) => void;
}

/** The second question waits for the first, so that today's plan stays in view below. */
function CheckInForm({ earlier, onSave }: FormProps): ReactNode {
  const { sessionMinutes } = useAtomValue(profileAtom);
  const [energy, setEnergy] = useState(earlier?.energy ?? null);
  const [chosenMinutes, setMinutes] = useState(earlier?.minutesAvailable);
  const minutesAvailable = chosenMinutes ?? sessionMinutes;

  return (
    <Card title={copy.checkIn}>
      <EnergyChoice value={energy} onChange={setEnergy} />
      {energy !== null && (
        <>
          <Stepper
            label={copy.time}
            value={minutesAvailable}
            stops={MINUTE_STOPS}
            describe={copy.minutes}
            onChange={setMinutes}
          />
          <Button
            label={copy.save}
            variant="tinted"
            onPress={() => onSave({ energy, minutesAvailable })}
          />
        </>
      )}
    </Card>
  );
}

export function CheckInCard(): ReactNode {
  const { answers, save } = useCheckIn();
  const [isChanging, setIsChanging] = useState(false);
  const saveAndFold = useAction(async (given: Answers) => {
    await save(given);
    setIsChanging(false);
  });

  if (answers === undefined) return null;
  if (answers === null || isChanging) {
    return <CheckInForm earlier={answers} onSave={saveAndFold.run} />;
  }
  return (
    <RowGroup>
      <InfoRow icon={Check} label={copy.checkedIn(answers.energy, answers.minutesAvailable)}>
        <IconButton label={copy.change} icon={Pencil} onPress={() => setIsChanging(true)} />
      </InfoRow>
    </RowGroup>
  );
}
