import type { Phone } from './Phone.ts';

/** Goes through onboarding from its first screen, leaving every other answer as it is offered. */
export async function onboard(phone: Phone, { limitations = '', injectionDay = null } = {}) {
  await phone.tap('I understand and agree');
  await phone.sees('Your goals');
  await phone.tap('Continue');
  await phone.sees('Your workouts');
  await phone.tap('Continue');
  await phone.field('Limitations (optional)').fill(limitations);
  await phone.tap('Continue');
  if (injectionDay) await phone.choose(injectionDay);
  await phone.tap('See my first plan');
}

export async function say(phone: Phone, text: string) {
  await phone.field('Message').fill(text);
  await phone.tap('Send');
}
