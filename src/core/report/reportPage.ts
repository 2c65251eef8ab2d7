import { formatDayRange } from '#core/time/format.ts';
import { activitySection, injectionSection, strengthSection } from './logSections.ts';
import { LEFT, type Mark, PAGE, RIGHT, STYLES } from './marks.ts';
import type { Report } from './report.ts';
import { weightSection } from './weightSection.ts';

export const REPORT_TITLE = 'Appointment summary';

const TITLE_Y = 56;
const FOOTER_Y = PAGE.height - 30;
const SECTION_GAP = 30;

const FOOTER =
  'Self-recorded in GLP-1 Workout Coach, which is not a medical device. Entries are not verified or interpreted.';

/** Each has a greatest height, and together they always fit one page. */
const SECTIONS = [weightSection, injectionSection, activitySection, strengthSection];

function bottomOf(marks: readonly Mark[]): number {
  return Math.max(...marks.map((mark) => ('text' in mark && mark.text ? mark.y : 0)));
}

export function reportPage(report: Report): Mark[] {
  const period = formatDayRange(report.days);
  const marks: Mark[] = [
    { ...STYLES.title, text: REPORT_TITLE, x: LEFT, y: TITLE_Y },
    { ...STYLES.body, text: period, x: RIGHT, y: TITLE_Y, align: 'right' },
  ];

  for (const section of SECTIONS) marks.push(...section(report, bottomOf(marks) + SECTION_GAP));
  return [...marks, { ...STYLES.caption, text: FOOTER, x: LEFT, y: FOOTER_Y }];
}
