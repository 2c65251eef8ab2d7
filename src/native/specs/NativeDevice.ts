import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Built into the app from phone.xcconfig. A setting that was not given is empty. */
export type PhoneSettings = {
  serverUrl: string;
  bugsnagApiKey: string;
  googleWebClientId: string;
  googleIosClientId: string;
  appleServicesId: string;
};

export interface Spec extends TurboModule {
  getSettings(): PhoneSettings;
  /** The system's IANA zone now. The JavaScript engine may keep the one it started in. */
  getTimeZone(): string;
  /** An absolute path that is left out of backups and of transfers to a new phone. */
  getNoBackupDirectory(): Promise<string>;
}

export const NativeDevice = TurboModuleRegistry.getEnforcing<Spec>('CoachDevice');
