import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Row } from '../layout.tsx';
import { Text } from '../Text.tsx';
import { useTheme } from '../theme.tsx';
import { space } from '../tokens.ts';

const LOOKS = {
  goal: { color: 'inkSoft', strokeWidth: 1.5, strokeDasharray: '4 5' },
  // A soft band behind the data, since a second thin line would tangle with it.
  trend: { color: 'brand', strokeWidth: 14, strokeOpacity: 0.24 },
} as const;

type Guide = keyof typeof LOOKS;

/** A line that helps to read the data and is not part of it. */
export function GuideLine({ guide, path }: { guide: Guide; path: string }): ReactNode {
  const { colors } = useTheme();
  const { color, ...stroke } = LOOKS[guide];
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...stroke}
    />
  );
}

function Key({ guide, label }: { guide: Guide; label: string }): ReactNode {
  return (
    <Row gap="xxs">
      <View aria-hidden>
        <Svg width={space.xxl} height={space.md}>
          <GuideLine guide={guide} path={`M${space.xs} ${space.xs}H${space.xl}`} />
        </Svg>
      </View>
      <Text variant="small" color="inkSoft">
        {label}
      </Text>
    </Row>
  );
}

/** Names each guide line that is drawn. */
export function Legend({ trend, goal }: Partial<Record<Guide, string>>): ReactNode {
  return (
    <Row gap="md" justify="flex-end" wraps>
      {trend !== undefined && <Key guide="trend" label={trend} />}
      {goal !== undefined && <Key guide="goal" label={goal} />}
    </Row>
  );
}
