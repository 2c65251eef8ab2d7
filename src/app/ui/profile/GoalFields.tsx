import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormText } from '../FormText.tsx';
import { FormAmount } from '../tracking/FormAmount.tsx';
import { copy } from './copy.ts';
import { type ProfileFieldsProps, readStepGoal } from './profileDraft.ts';

export function GoalFields({ control }: ProfileFieldsProps): ReactNode {
  const unit = useWatch({ control, name: 'weightUnit' });
  return (
    <>
      <FormAmount
        control={control}
        name="goalWeightKg"
        label={copy.goalWeight}
        quantity="weight"
        unit={unit}
        isOptional
      />
      <FormText
        control={control}
        name="stepGoal"
        label={copy.stepGoal}
        unit={copy.steps}
        inputMode="numeric"
        problemWith={(text) => readStepGoal(text).problem}
      />
    </>
  );
}
