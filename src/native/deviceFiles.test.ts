import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { refusals } from '#core/import/problems.ts';
import { deviceFiles } from './deviceFiles.ts';

const REPORT = {
  name: 'My report.pdf',
  mimeType: 'application/pdf',
  content: btoa('%PDF'),
  encoding: 'base64',
};

/** The libraries' calls, over a real folder. */
async function phone({ pick, readError, isShared = true } = {}) {
  const CacheDir = await mkdtemp(join(tmpdir(), 'coach-files-'));
  onTestFinished(() => rm(CacheDir, { recursive: true }));

  const shared: URL[] = [];
  const FileSystem = {
    mkdir,
    stat,
    writeFile,
    exists: async (path) => existsSync(path),
    readFile: (path) => (readError ? Promise.reject(readError) : readFile(path, 'utf8')),
    unlink: (path) => rm(path, { recursive: true }),
  };
  const parts = {
    fileAccess: { Dirs: { CacheDir }, FileSystem },
    picker: {
      pick,
      isErrorWithCode: (error) => 'code' in error,
      errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    },
    share: {
      async open({ url }) {
        shared.push(new URL(url));
        return { success: isShared };
      },
    },
  };
  return { shared, startApp: () => deviceFiles(parts) };
}

test('a shared file outlives the sheet, but not the next start', async () => {
  const { shared, startApp } = await phone();
  expect(await startApp().share(REPORT)).toBe('shared');
  expect(await readFile(shared[0], 'utf8')).toBe('%PDF');

  startApp();
  await expect.poll(() => existsSync(new URL('.', shared[0]))).toBe(false);
});

test('closing the sheet or the picker is no error', async () => {
  const { startApp } = await phone({
    isShared: false,
    pick: () => Promise.reject({ code: 'OPERATION_CANCELED' }),
  });
  const files = startApp();
  expect(await files.share(REPORT)).toBe('cancelled');
  expect(await files.pick()).toBeNull();
});

test('a workbook or an old encoding, which iOS will not read, is refused with the cause', async () => {
  const { startApp } = await phone({
    pick: async () => [{ uri: 'file:///inbox/weights.xlsx', name: 'weights.xlsx', size: 9000 }],
    readError: Object.assign(new Error('Failed to read'), { domain: 'NSCocoaErrorDomain' }),
  });
  const file = await startApp().pick();
  await expect(file.text()).rejects.toThrow(refusals.notText);
});

test('a picked file whose provider gives no size is measured', async () => {
  const uri = import.meta.filename;
  const { startApp } = await phone({
    pick: async () => [{ uri, name: 'weights.csv', size: null }],
  });
  const file = await startApp().pick();
  expect(file.sizeBytes).toBe(Buffer.byteLength(await file.text()));
});
