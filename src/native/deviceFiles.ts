import type * as Picker from '@react-native-documents/picker';
import type * as FileAccess from 'react-native-file-access';
import type Share from 'react-native-share';
import type { Crashes } from '#app/ports/Crashes.ts';
import type { Files } from '#app/ports/Files.ts';
import { refusals, UnusableFile } from '#core/import/problems.ts';

interface Parts {
  picker: Pick<typeof Picker, 'pick' | 'isErrorWithCode' | 'errorCodes'>;
  fileAccess: Pick<typeof FileAccess, 'Dirs' | 'FileSystem'>;
  share: Pick<typeof Share, 'open'>;
  crashes: Crashes;
}

/** iOS reads its own copy of the file, and refuses bytes that are not text. Android replaces them. */
function explainReadError(error: unknown): never {
  const isRefusedByIos =
    error instanceof Error && 'domain' in error && error.domain === 'NSCocoaErrorDomain';
  throw isRefusedByIos ? new UnusableFile(refusals.notText) : error;
}

export function deviceFiles({ picker, fileAccess, share, crashes }: Parts): Files {
  const { Dirs, FileSystem } = fileAccess;
  const outgoing = `${Dirs.CacheDir}/outgoing`;

  // An export is not encrypted, so it must not linger. The app that receives it may read it well
  // after the sheet has closed, so it is removed at the next start or the next export.
  async function clearOutgoing() {
    if (await FileSystem.exists(outgoing)) await FileSystem.unlink(outgoing);
  }
  const clearedAtStart = clearOutgoing().catch((error: unknown) => crashes.report(error));

  return {
    async pick() {
      try {
        // Every type is offered, because apps label CSV files in too many ways to list.
        const [{ uri, name, size }] = await picker.pick();
        return {
          name: name ?? '',
          sizeBytes: size ?? (await FileSystem.stat(uri)).size,
          text: () => FileSystem.readFile(uri).catch(explainReadError),
        };
      } catch (error) {
        const isCancelled =
          picker.isErrorWithCode(error) && error.code === picker.errorCodes.OPERATION_CANCELED;
        if (isCancelled) return null;
        throw error;
      }
    },

    async share({ name, mimeType, content, encoding }) {
      await clearedAtStart;
      await clearOutgoing();
      await FileSystem.mkdir(outgoing);

      const path = `${outgoing}/${name}`;
      await FileSystem.writeFile(path, content, encoding);
      const url = `file://${encodeURI(path)}`;
      const { success } = await share.open({ url, type: mimeType, failOnCancel: false });
      return success ? 'shared' : 'cancelled';
    },
  };
}
