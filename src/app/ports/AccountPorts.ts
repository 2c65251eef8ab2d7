import type { Entitlements } from './Entitlements.ts';
import type { Identity } from './Identity.ts';

export interface AccountPorts {
  entitlements: Entitlements;
  identity: Identity;
}
