import { v4 as uuid } from 'uuid';
import type { Ids } from '#app/ports/Ids.ts';

const SECRET_BYTES = 32;

/** On a phone, the entry point first installs `crypto.getRandomValues`. */
export function randomIds(): Ids {
  return {
    uuid: () => uuid(),
    secret() {
      const bytes = crypto.getRandomValues(new Uint8Array(SECRET_BYTES));
      return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
  };
}
