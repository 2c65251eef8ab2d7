import type { Linking } from 'react-native';
import type * as HealthConnect from 'react-native-health-connect';
import type { StepSource } from '#app/ports/StepSource.ts';
import { localSpan } from './localSpan.ts';

const READ_STEPS = { accessType: 'read', recordType: 'Steps' } as const;
/** Before Android 14, Health Connect is an app to install. */
const STORE_PAGE =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

type Library = Pick<
  typeof HealthConnect,
  | 'getSdkStatus'
  | 'initialize'
  | 'requestPermission'
  | 'getGrantedPermissions'
  | 'aggregateGroupByPeriod'
  | 'openHealthConnectSettings'
  | 'SdkAvailabilityStatus'
>;

function allowsSteps(granted: { accessType: string; recordType: string }[]): boolean {
  return granted.some(
    ({ accessType, recordType }) =>
      accessType === READ_STEPS.accessType && recordType === READ_STEPS.recordType,
  );
}

export function healthConnectSteps(
  healthConnect: Library,
  linking: Pick<Linking, 'openURL'>,
): StepSource {
  async function connect() {
    try {
      const status = await healthConnect.getSdkStatus();
      if (status !== healthConnect.SdkAvailabilityStatus.SDK_AVAILABLE) return false;
      return await healthConnect.initialize();
    } catch {
      // A work profile, or a build without the native module, still takes steps by hand.
      return false;
    }
  }

  return {
    async requestAccess() {
      if (!(await connect())) return 'unavailable';
      return allowsSteps(await healthConnect.requestPermission([READ_STEPS])) ? 'asked' : 'denied';
    },

    async openSettings() {
      if (await connect()) healthConnect.openHealthConnectSettings();
      else await linking.openURL(STORE_PAGE);
    },

    async dailyTotals(days, zone) {
      const canRead = (await connect()) && allowsSteps(await healthConnect.getGrantedPermissions());
      if (!canRead) return [];

      // Aggregates count a step once, where raw records hold it from both phone and watch.
      const { start, end } = localSpan(days, zone);
      const totals = await healthConnect.aggregateGroupByPeriod({
        recordType: 'Steps',
        timeRangeFilter: {
          operator: 'between',
          startTime: start.toISOString(),
          endTime: end.toISOString(),
        },
        timeRangeSlicer: { period: 'DAYS', length: 1 },
      });

      // The library gives local times with no zone, and a zero for a day it knows nothing about.
      return totals
        .map(({ startTime, result }) => ({
          date: startTime.slice(0, 10),
          steps: result.COUNT_TOTAL,
        }))
        .filter(({ steps }) => steps > 0);
    },
  };
}
