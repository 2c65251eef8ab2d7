import 'react-native-get-random-values';
import Bugsnag from '@bugsnag/react-native';
import * as healthKit from '@kingstinct/react-native-healthkit';
import speech from '@mhpdev/react-native-speech';
import * as notifee from '@notifee/react-native';
import * as sqlite from '@op-engineering/op-sqlite';
import netInfo from '@react-native-community/netinfo';
import * as picker from '@react-native-documents/picker';
import * as keepAwake from '@sayem314/react-native-keep-awake';
import { Linking, Platform } from 'react-native';
import * as fileAccess from 'react-native-file-access';
import * as healthConnect from 'react-native-health-connect';
import * as keychain from 'react-native-keychain';
import share from 'react-native-share';
import type { AccountPorts } from '#app/ports/AccountPorts.ts';
import type { Ports } from '#app/ports/Ports.ts';
import { bugsnagCrashes, NO_CRASH_REPORTS } from './crashes/bugsnagCrashes.ts';
import { deviceFiles } from './deviceFiles.ts';
import { deviceSpeech } from './deviceSpeech.ts';
import { encryptedSql } from './encryptedSql.ts';
import { keepAwakeLock } from './keepAwakeLock.ts';
import { keychainSecrets } from './keychainSecrets.ts';
import { mergeLinks } from './links/mergeLinks.ts';
import { openedUrls } from './links/openedUrls.ts';
import { reminderTaps } from './links/reminderTaps.ts';
import { shortcutLinks } from './links/shortcutLinks.ts';
import { netInfoOnline } from './netInfoOnline.ts';
import { notifeeNotifier } from './notifeeNotifier.ts';
import { randomIds } from './randomIds.ts';
import { NativeDevice, type PhoneSettings } from './specs/NativeDevice.ts';
import { NativeShortcuts } from './specs/NativeShortcuts.ts';
import { healthConnectSteps } from './steps/healthConnectSteps.ts';
import { healthKitSteps } from './steps/healthKitSteps.ts';
import { systemClock, systemHaptics, systemTextScale } from './system.ts';
import { systemDateTimeInput } from './systemDateTimeInput.tsx';

/**
 * Call this once, as the bundle loads: Android runs the bundle with no screen to deliver a tap on
 * a reminder, and expects its handler to be there.
 */
export function devicePorts(settings: PhoneSettings): Omit<Ports, keyof AccountPorts> {
  // First, so that a fault in any other adapter is reported.
  const crashes = settings.bugsnagApiKey ? bugsnagCrashes(Bugsnag) : NO_CRASH_REPORTS;
  const system = Platform.OS === 'ios' ? 'ios' : 'android';
  const ids = randomIds();
  const secrets = keychainSecrets(keychain);

  return {
    crashes,
    ids,
    secrets,
    openSql: encryptedSql({ sqlite, device: NativeDevice, secrets, ids }),
    clock: systemClock,
    textScale: systemTextScale,
    haptics: systemHaptics,
    http: { baseUrl: settings.serverUrl, fetch: (url, init) => fetch(url, init) },
    isOnline: netInfoOnline(netInfo),
    links: mergeLinks([openedUrls(Linking), shortcutLinks(NativeShortcuts), reminderTaps(notifee)]),
    notifier: notifeeNotifier({
      library: notifee,
      system,
      linking: Linking,
      secrets,
      clock: systemClock,
    }),
    steps:
      system === 'ios'
        ? healthKitSteps(healthKit, Linking)
        : healthConnectSteps(healthConnect, Linking),
    speech: deviceSpeech(speech, system, crashes),
    screenLock: keepAwakeLock(keepAwake),
    files: deviceFiles({ picker, fileAccess, share, crashes }),
    DateTimeInput: systemDateTimeInput(systemClock),
  };
}
