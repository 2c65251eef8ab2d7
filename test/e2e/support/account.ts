import type { Stack } from '#dev/stack.ts';
import { latestSignInMail } from '#test/support/accounts.ts';
import type { Phone } from './Phone.ts';

export const SUBSCRIBE_YEARLY = 'Subscribe for $79.99 a year';

/** Leaves the phone on Settings. By then the server knows it, and has started its trial. */
export async function syncUp(phone: Phone) {
  await phone.openTab('Settings');
  await phone.tap('Sync now');
  await phone.sees('Everything is synced');
}

/** Fills in the sign-in form that is showing, and gives the mail that arrives. */
export async function askForMail(phone: Phone, { server }: Stack, email: string) {
  await phone.field('Email').fill(email);
  await phone.tap('Email me a link');
  await phone.sees('Check your email');
  return latestSignInMail(server);
}

export async function logWeight(phone: Phone, typed: string) {
  await phone.openTab('Progress');
  await phone.tap('Add weight');
  await phone.field('Weight').fill(typed);
  await phone.tap('Save');
  await phone.sees(`${typed} kg`);
}

export function endCheckoutsAs({ page }: Phone, ending: string) {
  return page.evaluate((ending) => window.phone.testStore.endCheckoutsAs(ending), ending);
}

export function endSignInsAs({ page }: Phone, ending: string) {
  return page.evaluate((ending) => window.phone.endSignInsAs(ending), ending);
}

export function happenInStore({ page }: Phone, event: string) {
  return page.evaluate((event) => window.phone.testStore.befall(event), event);
}
