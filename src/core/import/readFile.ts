import { type Backup, readExport } from '#core/export/readExport.ts';
import type { Pace } from '#core/pace.ts';
import { type Sheet, readSheet } from './csv/readSheet.ts';
import { MAX_FILE_BYTES, refusals, UnusableFile } from './problems.ts';

export type FileContent = { format: 'export'; backup: Backup } | { format: 'csv'; sheet: Sheet };

interface TextFile {
  sizeBytes: number;
  text(): Promise<string>;
}

const JSON_START = /^\s*(\{|\[\s*[{[\]])/;

const OPENING_LENGTH = 100;
const MAX_STRAY_ZEROS = 3;

/** A workbook, a picture and UTF-16 text all have zero bytes from the start. */
function isBinary(text: string): boolean {
  return text.slice(0, OPENING_LENGTH).split('\0').length - 1 > MAX_STRAY_ZEROS;
}

/** Tells the formats apart by content, since a shared file often loses its name. */
export async function readFile(file: TextFile, pace: Pace): Promise<FileContent> {
  if (file.sizeBytes > MAX_FILE_BYTES) throw new UnusableFile(refusals.tooLarge);

  const text = (await file.text()).replace(/^\ufeff/, '');
  if (!/\S/.test(text)) throw new UnusableFile(refusals.empty);
  if (isBinary(text)) throw new UnusableFile(refusals.notText);

  return JSON_START.test(text)
    ? { format: 'export', backup: await readExport(text, pace) }
    : { format: 'csv', sheet: await readSheet(text, pace) };
}
