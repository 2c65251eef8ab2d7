import { z } from 'zod';
import { clockTimeSchema, weekdaySchema } from '#core/time/day.ts';
import { defineKind } from '../defineKind.ts';

export const weeklySlotSchema = z.object({ weekday: weekdaySchema, time: clockTimeSchema });
export type WeeklySlot = z.infer<typeof weeklySlotSchema>;

const schema = z.object({
  /** Null when no schedule is set. */
  slot: weeklySlotSchema.nullable(),
  /** Where the schedule was set. Reminders follow the phone's own zone. */
  timezone: z.string().max(64),
  remindersOn: z.boolean(),
  followUpOn: z.boolean(),
});
export type InjectionSchedule = z.infer<typeof schema>;

export const NO_SCHEDULE: InjectionSchedule = {
  slot: null,
  timezone: 'UTC',
  remindersOn: true,
  followUpOn: true,
};

export const injectionSchedule = defineKind({ schema, defaults: NO_SCHEDULE });
