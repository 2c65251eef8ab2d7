import type * as HealthKit from '@kingstinct/react-native-healthkit';
import type { Linking } from 'react-native';
import type { StepSource } from '#app/ports/StepSource.ts';
import { dayAt } from '#core/time/day.ts';
import { localSpan } from './localSpan.ts';

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const READ_STEPS = { toRead: [STEP_COUNT] } as const;
const HEALTH_APP = 'x-apple-health://';

type Library = Pick<
  typeof HealthKit,
  | 'isHealthDataAvailable'
  | 'requestAuthorization'
  | 'getRequestStatusForAuthorization'
  | 'queryStatisticsCollectionForQuantity'
  | 'AuthorizationRequestStatus'
>;

export function healthKitSteps(healthKit: Library, linking: Pick<Linking, 'openURL'>): StepSource {
  function isAvailable() {
    try {
      return healthKit.isHealthDataAvailable();
    } catch {
      // A build without the native module still takes steps by hand.
      return false;
    }
  }

  async function hasAsked() {
    const status = await healthKit.getRequestStatusForAuthorization(READ_STEPS);
    return status === healthKit.AuthorizationRequestStatus.unnecessary;
  }

  return {
    async requestAccess() {
      if (!isAvailable()) return 'unavailable';
      await healthKit.requestAuthorization(READ_STEPS);
      return 'asked';
    },

    async openSettings() {
      await linking.openURL(HEALTH_APP);
    },

    async dailyTotals(days, zone) {
      // A query that comes before the question is an error.
      if (!isAvailable() || !(await hasAsked())) return [];

      // Statistics count a step once, where raw samples hold it from both phone and watch.
      const { start, end } = localSpan(days, zone);
      const totals = await healthKit.queryStatisticsCollectionForQuantity(
        STEP_COUNT,
        ['cumulativeSum'],
        start,
        { day: 1 },
        { unit: 'count', filter: { date: { startDate: start, endDate: end } } },
      );

      return totals.flatMap(({ startDate, sumQuantity }) => {
        if (!startDate || !sumQuantity) return [];
        const date = dayAt(startDate.getTime(), zone);
        // A walk across the first midnight brings a sliver of the day before with it.
        const isWholeDay = date >= days.from && date <= days.to;
        return isWholeDay ? { date, steps: Math.round(sumQuantity.quantity) } : [];
      });
    },
  };
}
