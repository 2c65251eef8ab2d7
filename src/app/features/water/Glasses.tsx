import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '#app/ui/theme.tsx';

const MIN_PER_ROW = 8;
const MAX_PER_ROW = 10;
const CELL = { width: 38, height: 44 };
const GAP = 8;
const TUMBLER = 'h24q2 0 1.8 2l-3 28q-.4 4 -4.4 4h-12.8q-4 0 -4.4 -4l-3 -28q-.2 -2 1.8 -2z';

/** One glass for each of the goal, filled from the left. The count beside it says the same. */
export function Glasses({ count, goal }: { count: number; goal: number }): ReactNode {
  const { colors } = useTheme();
  const rows = goal > MAX_PER_ROW ? 2 : 1;
  const perRow = Math.max(MIN_PER_ROW, Math.ceil(goal / rows));
  const width = perRow * CELL.width - GAP;
  const height = rows * CELL.height - GAP;

  const glasses = Array.from({ length: goal }, (_, index) => {
    const left = (index % perRow) * CELL.width;
    const top = Math.floor(index / perRow) * CELL.height;
    return `M${left + 3} ${top + 1}${TUMBLER}`;
  });

  return (
    <View aria-hidden style={{ aspectRatio: width / height, maxWidth: 1.25 * width }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path
          d={glasses.join('')}
          fill={colors.waterTint}
          stroke={colors.water}
          strokeWidth={1.5}
        />
        <Path d={glasses.slice(0, count).join('')} fill={colors.water} />
      </Svg>
    </View>
  );
}
