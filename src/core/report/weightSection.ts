import {
  dayScale,
  gridlinesAround,
  MIN_AXIS_KG,
  spreadDays,
  valueScale,
} from '#core/charts/axes.ts';
import { dotsPath, linePath, MAX_DOTS } from '#core/charts/paths.ts';
import { MEASUREMENT_KINDS } from '#core/records/kinds/measurement.ts';
import type { Day, DayRange } from '#core/time/day.ts';
import { formatFullDate } from '#core/time/format.ts';
import {
  amountIn,
  formatAmount,
  formatAxisAmount,
  formatChange,
} from '#core/units/formatAmount.ts';
import { LENGTH_UNIT_OF, UNITS } from '#core/units/units.ts';
import { formatCount, plural } from '#core/words.ts';
import {
  figures,
  heading,
  LEFT,
  type Mark,
  nothingLogged,
  RIGHT,
  rule,
  STYLES,
  type TextMark,
} from './marks.ts';
import type { Report } from './report.ts';

const TITLE = 'Weight';
const DATE_LABELS = 5;

/** From the section's heading. */
const PLOT = { top: 62, bottom: 210, left: LEFT + 52, inset: 4 };

/** The dates at the ends lean inwards, to stay on the page. */
function alignmentOf(day: Day, { from, to }: DayRange): TextMark['align'] {
  if (from === to) return 'center';
  if (day === from) return 'left';
  return day === to ? 'right' : 'center';
}

function chart({ weightPoints, days, profile: { weightUnit } }: Report, top: number): Mark[] {
  const values = weightPoints.map(({ value }) => amountIn(value, weightUnit));
  const gridlines = gridlinesAround(values, amountIn(MIN_AXIS_KG, weightUnit));
  const xOf = dayScale(days, [PLOT.left + PLOT.inset, RIGHT - PLOT.inset]);
  const yOf = valueScale(gridlines, [top + PLOT.bottom, top + PLOT.top]);
  const points = weightPoints.map(({ date, value }) => ({
    x: xOf(date),
    y: yOf(amountIn(value, weightUnit)),
  }));

  const marks = gridlines.flatMap((value): Mark[] => {
    const text = `${formatAxisAmount(value, weightUnit)} ${UNITS[weightUnit].symbol}`;
    return [rule(yOf(value), PLOT.left), { ...STYLES.caption, text, x: LEFT, y: yOf(value) + 3 }];
  });

  for (const day of spreadDays(days, DATE_LABELS)) {
    const place = { x: xOf(day), y: top + PLOT.bottom + 14 };
    const align = alignmentOf(day, days);
    marks.push({ ...STYLES.caption, ...place, text: formatFullDate(day), align });
  }

  marks.push({ path: linePath(points), ink: 'brand', strokeWidth: 1.5 });
  if (points.length <= MAX_DOTS) marks.push({ path: dotsPath(points, 2.5), ink: 'brand' });
  return marks;
}

function latestMeasurements({ measurements, profile }: Report): string {
  const latest = MEASUREMENT_KINDS.flatMap((part) => {
    const entry = measurements.findLast(({ kind }) => kind === part);
    return entry ? `${part} ${formatAmount(entry.cm, LENGTH_UNIT_OF[profile.units])}` : [];
  });
  return latest.length > 0 ? `Latest measurements: ${latest.join(', ')}` : '';
}

export function weightSection(report: Report, top: number): Mark[] {
  const { weights, profile } = report;
  const [first, latest] = [weights[0], weights.at(-1)];
  const tape = {
    ...STYLES.body,
    text: latestMeasurements(report),
    x: LEFT,
    maxWidth: RIGHT - LEFT,
  };
  if (!first || !latest) return [...nothingLogged(top, TITLE), { ...tape, y: top + 40 }];

  return [
    ...heading(top, TITLE),
    ...figures(top, [
      [formatAmount(first.kg, profile.weightUnit), `First, ${formatFullDate(first.date)}`],
      [formatAmount(latest.kg, profile.weightUnit), `Latest, ${formatFullDate(latest.date)}`],
      [formatChange(latest.kg - first.kg, profile.weightUnit), 'From first to latest'],
      [formatCount(weights.length), plural(weights.length, 'Reading')],
    ]),
    ...chart(report, top),
    { ...tape, y: top + PLOT.bottom + 34 },
  ];
}
