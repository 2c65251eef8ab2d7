import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Row } from '../layout.tsx';
import { Text } from '../Text.tsx';
import { useTheme } from '../theme.tsx';
import { space } from '../tokens.ts';

/** Each guide's strokes, from the back. */
const LOOKS = {
  goal: [{ color: 'inkSoft', strokeWidth: 1.5, strokeDasharray: '5 4' }],
  // A band behind the data, since a second thin line would tangle with it. Its edge gives the contrast.
  trend: [
    { color: 'outline', strokeWidth: 20 },
    { color: 'brandTint', strokeWidth: 18 },
  ],
} as const;

type Guide = keyof typeof LOOKS;

/** A line that helps to read the data and is not part of it. */
export function GuideLine({ guide, path }: { guide: Guide; path: string }): ReactNode {
  const { colors } = useTheme();
  return LOOKS[guide].map(({ color, ...stroke }) => (
    <Path
      key={color}
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeLinejoin="round"
      {...stroke}
    />
  ));
}

function Key({ guide, label }: { guide: Guide; label: string }): ReactNode {
  return (
    <Row gap="xs">
      <View aria-hidden>
        <Svg width={space.xl} height={space.xl}>
          <GuideLine guide={guide} path={`M0 ${space.sm}h${space.xl}`} />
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
