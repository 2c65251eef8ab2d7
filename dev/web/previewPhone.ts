import { openAsync } from '@op-engineering/op-sqlite';
import type { Ports } from '#app/ports/Ports.ts';
import { accountStandIns } from '#dev/stand-ins/accountStandIns.ts';
import { bannerNotifier } from '#dev/stand-ins/bannerNotifier.ts';
import { BrowserDateTimeInput } from '#dev/stand-ins/BrowserDateTimeInput.tsx';
import { browserFiles } from '#dev/stand-ins/browserFiles.ts';
import { browserNetwork } from '#dev/stand-ins/browserNetwork.ts';
import { browserScreenLock } from '#dev/stand-ins/browserScreenLock.ts';
import { browserSecrets } from '#dev/stand-ins/browserSecrets.ts';
import { browserSpeech } from '#dev/stand-ins/browserSpeech.ts';
import { movableClock } from '#dev/stand-ins/movableClock.ts';
import { openableLinks } from '#dev/stand-ins/openableLinks.ts';
import { scriptedSteps } from '#dev/stand-ins/scriptedSteps.ts';
import { setting } from '#dev/stand-ins/setting.ts';
import { opSqlite } from '#native/opSqlite.ts';
import { randomIds } from '#native/randomIds.ts';

/** The app's ports, each with the extra controls that the panel and the tests drive. */
export type PreviewPhone = Awaited<ReturnType<typeof previewPhone>>;

export async function previewPhone() {
  const [connection, clock] = await Promise.all([
    openAsync({ name: 'coach.sqlite' }),
    movableClock(),
  ]);
  // Only with this lock does the web build keep a write-ahead log, as a phone does.
  await connection.execute('PRAGMA locking_mode = EXCLUSIVE');
  const { airplaneMode, ...network } = browserNetwork();

  const ports = {
    ...network,
    ...accountStandIns(network.http),
    openSql: () => Promise.resolve(opSqlite(connection)),
    clock,
    ids: randomIds(),
    secrets: browserSecrets(),
    textScale: setting('textScale', 1),
    // An address with a query is a screen of the app that was reloaded, not a link from outside.
    links: openableLinks(location.search ? null : location.href),
    notifier: bannerNotifier(clock),
    steps: scriptedSteps(),
    speech: browserSpeech(),
    screenLock: browserScreenLock(),
    haptics: { play: () => undefined },
    files: browserFiles(),
    crashes: {
      report: (error: unknown) => reportError(error),
      visit: () => undefined,
      identify: () => undefined,
    },
    DateTimeInput: BrowserDateTimeInput,
  } satisfies Ports;

  return { ...ports, airplaneMode };
}
