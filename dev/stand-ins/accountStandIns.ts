import type { AccountPorts } from '#app/ports/AccountPorts.ts';

export function accountStandIns(): AccountPorts {
  return {};
}
