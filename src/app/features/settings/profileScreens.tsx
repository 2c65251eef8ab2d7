import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Card } from '#app/ui/Card.tsx';
import { GoalFields } from '#app/ui/profile/GoalFields.tsx';
import { LimitsFields } from '#app/ui/profile/LimitsFields.tsx';
import type { ProfileFieldsProps } from '#app/ui/profile/profileDraft.ts';
import { WorkoutFields } from '#app/ui/profile/WorkoutFields.tsx';
import { SwitchRow } from '#app/ui/rows.tsx';
import { Stepper, wholeNumbers } from '#app/ui/Stepper.tsx';
import { FormAmount } from '#app/ui/tracking/FormAmount.tsx';
import { WATER_GOAL_GLASSES } from '#core/records/kinds/profile.ts';
import { HEIGHT_UNIT_OF } from '#core/units/units.ts';
import { copy } from './copy.ts';
import { ProfileForm } from './ProfileForm.tsx';

const USUAL_GLASSES = 8;
const GLASS_STOPS = wholeNumbers(WATER_GOAL_GLASSES);

function AllGoalFields({ control }: ProfileFieldsProps): ReactNode {
  const units = useWatch({ control, name: 'units' });
  const { field: water } = useController({ control, name: 'waterGoalGlasses' });
  return (
    <>
      <GoalFields control={control} />
      <Card>
        <SwitchRow
          label={copy.water}
          detail={copy.waterDetail}
          isOn={water.value !== null}
          onChange={(isOn) => water.onChange(isOn ? USUAL_GLASSES : null)}
        />
        {water.value !== null && (
          <Stepper
            label={copy.waterAmount}
            tone="water"
            value={water.value}
            stops={GLASS_STOPS}
            describe={copy.glasses}
            onChange={water.onChange}
          />
        )}
      </Card>
      <FormAmount
        control={control}
        name="heightCm"
        label={copy.height}
        quantity="height"
        unit={HEIGHT_UNIT_OF[units]}
        isOptional
      />
    </>
  );
}

export function EditGoalsScreen(): ReactNode {
  return <ProfileForm title={copy.goals} Fields={AllGoalFields} />;
}

export function EditWorkoutsScreen(): ReactNode {
  return <ProfileForm title={copy.workouts} Fields={WorkoutFields} />;
}

export function EditLimitsScreen(): ReactNode {
  return <ProfileForm title={copy.limits} subtitle={copy.limitsLead} Fields={LimitsFields} />;
}
