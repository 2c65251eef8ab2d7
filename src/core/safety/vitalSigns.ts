import { has, marksOf, tagsOf, wordsOf } from '#core/language/marks.ts';
import type { Reading } from '#core/language/reader.ts';
import { isNumber, numberIn } from '#core/language/words.ts';
import type { SafetyTag } from './vocabulary/index.ts';
import { READINGS } from './vocabulary/readings.ts';

type Range = readonly [from: number, to: number];

/** People rarely name the unit, so each unit has a range that the other's values cannot reach. */
const ALARMING: Record<keyof typeof READINGS, Record<string, Range>> = {
  pulseReading: { slow: [25, 44], fast: [170, 300] },
  sugarReading: { lowMmol: [1, 3.9], highMmolOrLowMgDl: [17, 69], highMgDl: [300, 999] },
  pressureReading: { low: [50, 89], high: [180, 300] },
  temperatureReading: { celsius: [39, 44], fahrenheit: [102, 112] },
  oxygenReading: { percent: [50, 92] },
};

const FAST_PULSE_AT_REST: Range = [110, 300];

export function hasAlarmingReading(reading: Reading<SafetyTag>): boolean {
  return marksOf(reading, ...tagsOf(READINGS)).some((mark) => {
    const number = wordsOf(reading, mark).find(({ text }) => isNumber(text));
    const value = numberIn(number?.text ?? '');

    const ranges = Object.values(ALARMING[mark.tag]);
    if (mark.tag === 'pulseReading' && has(reading, 'atRest', 'lasting', 'dizzy', 'sudden')) {
      ranges.push(FAST_PULSE_AT_REST);
    }
    return ranges.some(([from, to]) => from <= value && value <= to);
  });
}
