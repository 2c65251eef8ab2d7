import { cachedEntitlementSchema } from '#core/access/access.ts';
import { defineSlot } from './store/deviceState.ts';

/** It only opens screens: the server checks each request to the coach by its own clock. */
export const entitlementSlot = defineSlot('entitlement', cachedEntitlementSchema.nullable(), null);
