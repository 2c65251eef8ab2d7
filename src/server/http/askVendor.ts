import type { Services } from '#server/services.ts';
import { Refusal } from './Refusal.ts';

/** An outside service that is away, or not set up, makes the answer "try again" and never "no". */
export async function askVendor<Vendor, Answer>(
  { log }: Pick<Services, 'log'>,
  vendor: Vendor | undefined,
  ask: (vendor: Vendor) => Promise<Answer>,
): Promise<Answer> {
  if (vendor === undefined) {
    log.error('a request needs an outside service that has no settings');
    throw new Refusal('unavailable');
  }
  try {
    return await ask(vendor);
  } catch (error) {
    log.warn({ err: error }, 'an outside service did not answer');
    throw new Refusal('unavailable');
  }
}
