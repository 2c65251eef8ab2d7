import type { StoreName } from '#core/access/products.ts';
import type { IdentityProvider } from '#core/access/signIn.ts';
import type { AppleGrants } from './AppleGrants.ts';
import type { IdTokens } from './IdTokens.ts';
import type { Mailer } from './Mailer.ts';
import type { Receipts } from './Receipts.ts';

/** The outside services behind sign-in and purchases. All but mail can be left out. */
export interface Vendors {
  mailer: Mailer;
  idTokens: Partial<Record<IdentityProvider, IdTokens>>;
  appleGrants?: AppleGrants;
  receipts: Partial<Record<StoreName, Receipts>>;
}
