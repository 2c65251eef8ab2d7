import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { appointmentPdf } from '#app/data/transfer/appointmentPdf.ts';
import { readReport } from '#app/data/transfer/readReport.ts';
import { unpaced } from '#core/pace.ts';
import { printable } from '#core/report/printable.ts';
import { reportPage } from '#core/report/reportPage.ts';
import { addSampleHistory } from '#dev/scenarios/sampleHistory.ts';
import { transferPhone } from './support.ts';

const today = '2026-07-01';

async function textMarks({ records }, span) {
  const marks = reportPage(await readReport(records, { span, today }, unpaced));
  return marks.filter(({ text }) => text);
}

test('the page gives what was logged in its period, and nothing older', async () => {
  const phone = await transferPhone();
  await phone.importText(`Date,Weight (kg),Dose,Site
2026-01-05,110,1 mg,Arm
2026-06-05,104.5,2.5 mg,Left thigh
2026-06-26,102,,`);

  const texts = (await textMarks(phone, 30)).map(({ text }) => text);
  expect(texts).toEqual(
    expect.arrayContaining(['104.5 kg', '102 kg', 'Down 2.5 kg', '1 logged', 'Left thigh']),
  );
  expect(texts).not.toContain('1 mg');
  expect(texts.filter((text) => text.startsWith('Nothing was logged'))).toHaveLength(2);
});

test('full sections end above the foot of the page', async () => {
  const phone = await transferPhone();
  await addSampleHistory(phone.records, phone.clock, 105);

  const marks = await textMarks(phone, 'all');
  const footer = marks.pop();
  expect(marks.map(({ text }) => text)).toContain('The latest 13 of 15 logged');
  expect(Math.max(...marks.map(({ y }) => y))).toBeLessThan(footer.y - 2 * footer.size);
});

test('a dose in any script gives one page, without the globals that Hermes lacks', async () => {
  const phone = await transferPhone();
  await phone.importText('Date,Shot\n2026-06-05,"2.5 мг 💉 (注射) \\ ) Tj"');

  await import('#app/data/transfer/drawPdf.ts');
  onTestFinished(() => vi.unstubAllGlobals());
  for (const name of ['TextDecoder', 'structuredClone', 'crypto']) vi.stubGlobal(name, undefined);
  const { content } = await appointmentPdf(phone.records, { span: 90, today }, unpaced);
  vi.unstubAllGlobals();

  expect((await PDFDocument.load(content)).getPageCount()).toBe(1);
});

test.each([
  ['Größe ½, café', 'Größe ½, café'],
  ['250 \u03bcg', '250 µg'],
  ['２．５ ㎎', '2.5 mg'],
  ['1⅓ pens', '1 1/3 pens'],
  ['two\nlines', 'two lines'],
  ['5 мг утром 👨‍💻', '5 [?]'],
])('%j is printed as %j', async (typed, printed) => {
  const font = (await PDFDocument.create()).embedStandardFont(StandardFonts.Helvetica);
  expect(printable(typed, new Set(font.getCharacterSet()))).toBe(printed);
});
