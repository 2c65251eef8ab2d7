import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from './Button.tsx';
import { copy } from './copy.ts';
import { Field, type FieldProps } from './Field.tsx';
import { Fill, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import type { Tone } from './tokens.ts';

interface Props extends FieldProps {
  value: number;
  /** The values that the buttons move through, in rising order. */
  stops: readonly number[];
  describe: (value: number) => string;
  onChange: (value: number) => void;
  tone?: Tone;
}

export function wholeNumbers({ min, max }: { min: number; max: number }): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

export function Stepper({ value, stops, describe, onChange, tone, ...field }: Props): ReactNode {
  const lower = stops.findLast((stop) => stop < value) ?? value;
  const higher = stops.find((stop) => stop > value) ?? value;
  return (
    <Field {...field}>
      <Row>
        <IconButton
          label={copy.less(field.label)}
          icon={Minus}
          variant="tinted"
          tone={tone}
          isDisabled={lower === value}
          onPress={() => onChange(lower)}
        />
        <Fill>
          <Text variant="button" align="center" isLive>
            {describe(value)}
          </Text>
        </Fill>
        <IconButton
          label={copy.more(field.label)}
          icon={Plus}
          variant="tinted"
          tone={tone}
          isDisabled={higher === value}
          onPress={() => onChange(higher)}
        />
      </Row>
    </Field>
  );
}
