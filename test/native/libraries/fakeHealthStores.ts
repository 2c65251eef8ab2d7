import { DateTime } from 'luxon';

/** Steps as the store counts them, once it has reconciled the phone with the watch. */
export interface Walk {
  at: number;
  steps: number;
}

export interface HealthPhone {
  zone: string;
  walks: Walk[];
  agrees: boolean;
}

function dailySums({ zone, walks }: HealthPhone, start: Date, end: Date) {
  const sums = [];
  for (let day = DateTime.fromJSDate(start, { zone }); +day < +end; day = day.plus({ days: 1 })) {
    const within = walks.filter(({ at }) => at >= +day && at < +day.plus({ days: 1 }));
    sums.push({ day, steps: within.reduce((sum, { steps }) => sum + steps, 0) });
  }
  return sums;
}

/** Hides a refusal, throws before the question, and gives sums that are not whole numbers. */
export function fakeHealthKit(phone: HealthPhone) {
  const AuthorizationRequestStatus = { unknown: 0, shouldRequest: 1, unnecessary: 2 };
  let hasAsked = false;
  return {
    AuthorizationRequestStatus,
    isHealthDataAvailable: () => true,
    requestAuthorization: async () => (hasAsked = true),
    getRequestStatusForAuthorization: async () =>
      AuthorizationRequestStatus[hasAsked ? 'unnecessary' : 'shouldRequest'],
    async queryStatisticsCollectionForQuantity(_type, _statistics, anchor, _interval, { filter }) {
      if (!hasAsked) throw new Error('Authorization not determined');
      return dailySums(phone, anchor, filter.date.endDate)
        .filter(({ steps }) => phone.agrees && steps > 0)
        .map(({ day, steps }) => ({
          startDate: day.toJSDate(),
          sumQuantity: { quantity: steps + 0.3 },
        }));
    },
  };
}

/** Throws until it is initialised and allowed, and gives zero for a day it knows nothing about. */
export function fakeHealthConnect(phone: HealthPhone) {
  const SdkAvailabilityStatus = { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 };
  let isInitialised = false;
  let granted = [];
  return {
    SdkAvailabilityStatus,
    getSdkStatus: async () => SdkAvailabilityStatus.SDK_AVAILABLE,
    initialize: async () => (isInitialised = true),
    restartApp: () => (isInitialised = false),
    requestPermission: async (asked) => (granted = phone.agrees ? asked : []),
    getGrantedPermissions: async () => granted,
    async aggregateGroupByPeriod({ timeRangeFilter: { startTime, endTime } }) {
      if (!isInitialised || granted.length === 0) throw new Error('SecurityException');
      return dailySums(phone, new Date(startTime), new Date(endTime)).map(({ day, steps }) => ({
        startTime: day.toFormat("yyyy-MM-dd'T'HH:mm"),
        result: { COUNT_TOTAL: steps },
      }));
    },
  };
}
