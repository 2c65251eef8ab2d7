import type { Records } from '#app/data/store/records.ts';
import type { OutgoingFile } from '#app/ports/Files.ts';
import type { ChartSpan } from '#core/charts/span.ts';
import { type Pace, partOf } from '#core/pace.ts';
import { REPORT_TITLE, reportPage } from '#core/report/reportPage.ts';
import type { Day } from '#core/time/day.ts';
import { readReport } from './readReport.ts';

export async function appointmentPdf(
  records: Records,
  period: { span: ChartSpan; today: Day },
  pace: Pace,
): Promise<OutgoingFile> {
  const report = await readReport(records, period, partOf(pace, 0, 0.8));
  // The PDF library is large and seldom needed, so it is no part of starting the app.
  const { drawPdf } = await import('./drawPdf.ts');
  await pace(0.9);

  return {
    name: `appointment-summary-${period.today}.pdf`,
    mimeType: 'application/pdf',
    content: await drawPdf(REPORT_TITLE, reportPage(report)),
    encoding: 'base64',
  };
}
