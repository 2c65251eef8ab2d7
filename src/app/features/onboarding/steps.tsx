import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { GoalFields } from '#app/ui/profile/GoalFields.tsx';
import { LimitsFields } from '#app/ui/profile/LimitsFields.tsx';
import type { ProfileFieldsProps } from '#app/ui/profile/profileDraft.ts';
import { UnitsField } from '#app/ui/profile/UnitsField.tsx';
import { WorkoutFields } from '#app/ui/profile/WorkoutFields.tsx';
import { FormAmount } from '#app/ui/tracking/FormAmount.tsx';
import { WeeklySlotField } from '#app/ui/tracking/WeeklySlotField.tsx';
import { copy } from './copy.ts';
import { HealthCard, NotificationsCard } from './Permissions.tsx';

function GoalsStep({ control }: ProfileFieldsProps): ReactNode {
  const { field: units } = useController({ control, name: 'units' });
  const { field: weightUnit } = useController({ control, name: 'weightUnit' });
  return (
    <>
      <UnitsField
        value={weightUnit.value}
        onChange={(chosen) => {
          units.onChange(chosen.units);
          weightUnit.onChange(chosen.weightUnit);
        }}
      />
      <FormAmount
        control={control}
        name="firstEntries.weightKg"
        label={copy.currentWeight}
        quantity="weight"
        unit={weightUnit.value}
        isOptional
      />
      <GoalFields control={control} />
    </>
  );
}

function WeekStep({ control }: ProfileFieldsProps): ReactNode {
  const { field: slot } = useController({ control, name: 'firstEntries.slot' });
  return (
    <>
      <WeeklySlotField value={slot.value} onChange={slot.onChange} isOptional />
      <NotificationsCard />
      <HealthCard />
    </>
  );
}

export const STEPS = [
  { ...copy.goals, Fields: GoalsStep },
  { ...copy.workouts, Fields: WorkoutFields },
  { ...copy.limits, Fields: LimitsFields },
  { ...copy.week, Fields: WeekStep },
];
