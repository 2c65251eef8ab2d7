import { starterWorkout } from '#core/plan/starter.ts';
import { addDays, weekdayOf } from '#core/time/day.ts';
import { member, MONDAY, storedAsCompleted } from '#test/simulation/requests.ts';
import { expect, test } from './support/fixtures.ts';
import type { Phone } from './support/Phone.ts';

const day = (index: number) => addDays(MONDAY, index);
const seesDay = (phone: Phone, name: string) =>
  expect(phone.page.getByRole('img', { name, exact: true })).toBeVisible();

test('the week counts what was done, and moves strength off low and busy days', async ({
  phone,
  page,
}) => {
  await phone.openAsMember({
    at: `${day(1)}T12:00:00Z`,
    changes: storedAsCompleted(starterWorkout(member()), MONDAY),
  });
  await phone.sees('1 of 3 this week');
  await phone.sees('Today can be a rest day. Next strength day: Wednesday.');
  await seesDay(phone, 'Monday: Strength, done');

  await phone.tap('Edit your week');
  await page
    .getByRole('group', { name: 'Low days' })
    .getByRole('checkbox', { name: 'Wednesday' })
    .click();
  await page
    .getByRole('group', { name: 'Busy days' })
    .getByRole('checkbox', { name: 'Thursday' })
    .click();
  await page
    .getByRole('button', { name: /weekly goal/i })
    .last()
    .click();
  await phone.tap('Done');
  await phone.sees('1 of 4 this week');

  await phone.reload();
  await seesDay(phone, 'Wednesday: Gentle, low day');
  await seesDay(phone, 'Thursday: Rest, busy day');
  await seesDay(phone, 'Friday: Strength');
  await phone.openTab('Settings');
  await phone.sees('4 workouts · Low on Wed');
});

test('three weeks of check-ins bring an offer of low days, which the coach then keeps gentle', async ({
  phone,
}) => {
  const checkIns = Array.from({ length: 21 }, (_, index) => day(index - 21)).map((date) => ({
    kind: 'checkIn',
    id: date,
    values: { date, energy: weekdayOf(date) <= 2 ? 2 : 4, minutesAvailable: 10 },
  }));
  await phone.openAsMember({ at: `${MONDAY}T12:00:00Z`, changes: checkIns });
  await phone.sees('Your energy is often low on Mondays and Tuesdays.');

  await phone.tap('Mark as low days');
  await seesDay(phone, 'Monday, today: Gentle, low day');
  await expect(phone.button('Mark as low days')).toBeHidden();

  await phone.openTab('Coach');
  await phone.tap('Extra workout');
  await phone.sees('Today is one of your low days');
});
