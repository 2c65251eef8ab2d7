import { z } from 'zod';
import type { Clock } from '#server/ports/Clock.ts';
import type { Vendors } from '#server/ports/Vendors.ts';

export const vendorSettingsSchema = z.object({});

export function realVendors(
  _settings: z.infer<typeof vendorSettingsSchema>,
  _clock: Clock,
): Promise<Vendors> {
  return Promise.resolve({});
}
