import {
  type Color,
  LineCapStyle,
  LineJoinStyle,
  PDFDocument,
  type PDFFont,
  type PDFPage,
  rgb,
  setLineJoin,
  StandardFonts,
} from '@cantoo/pdf-lib';
import { sumOf } from '#core/lists.ts';
import { type Ink, type Mark, PAGE, type PathMark, type TextMark } from '#core/report/marks.ts';
import { printable } from '#core/report/printable.ts';

const INKS: Record<Ink, Color> = {
  ink: rgb(0.12, 0.16, 0.16),
  soft: rgb(0.27, 0.32, 0.31),
  brand: rgb(0.04, 0.37, 0.33),
  rule: rgb(0.82, 0.84, 0.83),
};

/** How much of a text lies to the left of its mark. */
const ALIGNMENTS = { left: 0, center: 0.5, right: 1 };

/** Pages are drawn without kerning, which the library's own measure of a whole text includes. */
function widthOf(text: string, font: PDFFont, size: number): number {
  return sumOf(Array.from(text), (letter) => font.widthOfTextAtSize(letter, size));
}

function drawText(page: PDFPage, mark: TextMark, font: PDFFont): void {
  const { x, y, size, ink, align = 'left', maxWidth = PAGE.width } = mark;
  let text = printable(mark.text, new Set(font.getCharacterSet()));
  while (text.length > 1 && widthOf(text, font, size) > maxWidth) text = `${text.slice(0, -2)}…`;

  const left = x - widthOf(text, font, size) * ALIGNMENTS[align];
  page.drawText(text, { x: left, y: PAGE.height - y, size, font, color: INKS[ink] });
}

function drawPath(page: PDFPage, { path, ink, strokeWidth }: PathMark): void {
  const paint = strokeWidth
    ? { borderColor: INKS[ink], borderWidth: strokeWidth, borderLineCap: LineCapStyle.Round }
    : { color: INKS[ink] };
  page.drawSvgPath(path, { x: 0, y: PAGE.height, ...paint });
}

/** One page, as base64. */
export async function drawPdf(title: string, marks: readonly Mark[]): Promise<string> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  pdf.setLanguage('en');
  const regular = pdf.embedStandardFont(StandardFonts.Helvetica);
  const bold = pdf.embedStandardFont(StandardFonts.HelveticaBold);

  const page = pdf.addPage([PAGE.width, PAGE.height]);
  page.pushOperators(setLineJoin(LineJoinStyle.Round));
  for (const mark of marks) {
    if ('path' in mark) drawPath(page, mark);
    else drawText(page, mark, mark.isBold ? bold : regular);
  }
  return pdf.saveAsBase64();
}
