import { expect, test } from './support/fixtures.ts';
import { chart, dotsOf, FRIDAY_MORNING, stepsOn, swipe, weightOn } from './support/tracking.ts';

test('each chart says in words what it shows, and a touch reads a point', async ({
  phone,
  page,
}) => {
  const weights = [
    weightOn('2025-06-05', 120),
    weightOn('2026-04-06', 108),
    weightOn('2026-05-07', 104.2),
    weightOn('2026-06-05', 104.6),
  ];
  const steps = [stepsOn('2026-06-03', 7000), stepsOn('2026-06-04', 3000)];
  await phone.openAsMember({
    at: FRIDAY_MORNING,
    changes: [...weights, ...steps],
    path: '/progress',
  });

  const weight = chart(phone, 'Weight');
  await expect(weight).toHaveAccessibleName(
    'Weight chart: 104.2 kg on 7 May 2026 to 104.6 kg on 5 Jun 2026. Up 0.4 kg over 30 days.',
  );

  const period = page.getByRole('radiogroup', { name: 'Weight period' });
  const sentences = {
    '7 days': 'One entry in this period.',
    '90 days': 'Down 3.4 kg over 60 days.',
    All: 'Down 15.4 kg over 12 months.',
  };
  for (const [name, sentence] of Object.entries(sentences)) {
    await period.getByRole('radio', { name }).click();
    await phone.sees(sentence);
  }

  await weight.click({ position: (await dotsOf(weight))[1] });
  await phone.sees('108 kg · Mon 6 Apr');

  await expect(chart(phone, 'Steps')).toHaveAccessibleName(
    'Steps chart: 5,000 a day on average. Goal met on 1 of the last 7 days.',
  );
});

test('a measurement is checked in its own unit, charted, edited by swipe and deleted by button', async ({
  phone,
}) => {
  await phone.openAsMember({
    at: FRIDAY_MORNING,
    profile: { units: 'imperial' },
    path: '/progress',
  });
  await phone.tap('Add measurement');
  await phone.choose('Hips');
  await phone.field('Measurement').fill('120');
  await phone.tap('Save');
  await phone.sees('Enter a measurement from 7.9 to 98.4 in.');

  await phone.field('Measurement').fill('47,25');
  await phone.tap('Save');
  await expect(chart(phone, 'Hips')).toHaveAccessibleName(/47.25 in on 5 Jun 2026/);

  await swipe(phone.button('47.25 in, Today'));
  await phone.tap('Edit');
  await phone.choose('Chest');
  await phone.tap('Save');
  await expect(chart(phone, 'Chest')).toBeVisible();

  await phone.tap('All measurements');
  await phone.tap('47.25 in, Today');
  await phone.tap('Delete this entry');
  await phone.sees('Add your first chest measurement');
  expect(await phone.stored('measurement')).toEqual([]);
});
