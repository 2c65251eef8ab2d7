import { HOUR_MS, instantAt } from '#core/time/day.ts';
import type { Phone } from './Phone.ts';

export async function chooseFile(phone: Phone, file: string | ReturnType<typeof weightsFile>) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(/^Choose (a|another) file$/);
  await (await chooser).setFiles(file);
}

/** Taps a button that shares a file, and gives the path of that file. */
export async function sharedFile(phone: Phone, button: string) {
  const download = phone.page.waitForEvent('download');
  await phone.tap(button);
  return (await download).path();
}

/** A reading every two hours up to June 2026, in UTC, so that each needs the phone's zone. */
export function weightsFile(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const at = instantAt(Date.parse('2026-06-01') - 2 * index * HOUR_MS);
    return `${at},${(95 + 5 * Math.sin(index)).toFixed(2)},31.2,"after a walk, dressed"`;
  });
  const text = ['Date,Weight (kg),Fat mass (kg),Comments', ...rows].join('\n');
  return { name: 'weights.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}
