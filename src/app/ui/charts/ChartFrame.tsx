import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { nearestPoint, type Point } from '#core/charts/paths.ts';
import type { Day } from '#core/time/day.ts';
import { Text } from '../Text.tsx';
import { useFont, useTheme } from '../theme.tsx';
import { space, type Tone } from '../tokens.ts';
import { CHART_HEIGHT, type Plot } from './plot.ts';

const MARKER_RADIUS = 6;
const MARKER_STROKE = 3;

/** A drawn point or bar that a touch can read. */
export interface Mark extends Point {
  date: Day;
  describe: () => string;
}

export interface DayLabel {
  x: number;
  text: string;
  anchor: 'start' | 'middle' | 'end';
}

interface Props {
  plot: Plot;
  tone: Tone;
  summary: string;
  gridlines: readonly { y: number; text: string }[];
  dayLabels: readonly DayLabel[];
  marks: readonly Mark[];
  /** Stands above the plot until a mark is touched. */
  legend: ReactNode;
  children: ReactNode;
}

/** What every chart shares: its axes, a sentence for screen readers, and touch to read a mark. */
export function ChartFrame({
  plot,
  tone,
  summary,
  gridlines,
  dayLabels,
  marks,
  legend,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = useFont('small');
  const { lineHeight } = useFont('caption');
  const [touchedDay, setTouchedDay] = useState<Day>();
  const touched = marks.findLast(({ date }) => date === touchedDay);
  const lettering = { fontFamily, fontSize, fill: colors.inkSoft };

  const dayUnder = ({ nativeEvent }: GestureResponderEvent) =>
    nearestPoint(marks, nativeEvent.locationX)?.date;

  function toggleDay(event: GestureResponderEvent) {
    const day = dayUnder(event);
    setTouchedDay(day === touchedDay ? undefined : day);
  }

  return (
    <View>
      <View style={{ minHeight: Math.max(lineHeight, space.xl) }}>
        {touched ? (
          <Text variant="caption" color={tone} isLive>
            {touched.describe()}
          </Text>
        ) : (
          legend
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={styles.chart}
        onLayout={plot.onLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={toggleDay}
        onResponderMove={(event) => setTouchedDay(dayUnder(event))}
        // The page took the touch over to scroll.
        onResponderTerminate={() => setTouchedDay(undefined)}
      >
        {plot.width > 0 && (
          <Svg width={plot.width} height={CHART_HEIGHT}>
            <Path
              d={gridlines.map(({ y }) => `M${plot.left} ${y}H${plot.right}`).join('')}
              stroke={colors.sunken}
              strokeWidth={1.5}
            />
            {gridlines.map(({ y, text }, index) => (
              <SvgText key={index} transform={`translate(0 ${y + fontSize / 3})`} {...lettering}>
                {text}
              </SvgText>
            ))}
            {dayLabels.map(({ x, text, anchor }, index) => (
              <SvgText
                key={index}
                transform={`translate(${x} ${CHART_HEIGHT - space.xxs})`}
                textAnchor={anchor}
                {...lettering}
              >
                {text}
              </SvgText>
            ))}
            {touched && (
              <Path d={`M${touched.x} ${space.xxs}V${plot.bottom}`} stroke={colors.outline} />
            )}
            {children}
            {touched && (
              <Circle
                cx={touched.x}
                cy={touched.y}
                r={MARKER_RADIUS}
                fill={colors.card}
                stroke={colors[tone]}
                strokeWidth={MARKER_STROKE}
              />
            )}
          </Svg>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches stop at the box, so that their position is measured from its corner.
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only', userSelect: 'none' },
});
