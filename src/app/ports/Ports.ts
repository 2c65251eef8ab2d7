import type { AccountPorts } from './AccountPorts.ts';
import type { Clock } from './Clock.ts';
import type { Crashes } from './Crashes.ts';
import type { DateTimeInput } from './DateTimeInput.ts';
import type { Files } from './Files.ts';
import type { Haptics } from './Haptics.ts';
import type { Http } from './Http.ts';
import type { Ids } from './Ids.ts';
import type { Links } from './Links.ts';
import type { Notifier } from './Notifier.ts';
import type { ScreenLock } from './ScreenLock.ts';
import type { Secrets } from './Secrets.ts';
import type { Speech } from './Speech.ts';
import type { Sql } from './Sql.ts';
import type { StepSource } from './StepSource.ts';
import type { Watched } from './Watched.ts';

/** All that the app needs from the device. An entry point hands these to `createApp`. */
export interface Ports extends AccountPorts {
  openSql: () => Promise<Sql>;
  clock: Clock;
  ids: Ids;
  secrets: Secrets;
  http: Http;
  isOnline: Watched<boolean>;
  /** The system's text size, where 1 is 100%. */
  textScale: Watched<number>;
  links: Links;
  notifier: Notifier;
  steps: StepSource;
  speech: Speech;
  screenLock: ScreenLock;
  haptics: Haptics;
  files: Files;
  crashes: Crashes;
  DateTimeInput: DateTimeInput;
}
