import type { Locator } from '@playwright/test';
import { ONLY_ID } from '#core/records/defineKind.ts';
import { instantAt } from '#core/time/day.ts';
import { epochAt } from '#core/time/epochAt.ts';
import type { Phone } from './Phone.ts';

/** 10:00 in London. */
export const FRIDAY_MORNING = '2026-06-05T09:00:00Z';

const createdAt = '2026-01-01T00:00:00.000Z';

export function fridaysAt(time: string) {
  return { kind: 'injectionSchedule', id: ONLY_ID, values: { slot: { weekday: 5, time } } };
}

export function injectionOn(date: string, more = {}) {
  const taken = { at: instantAt(epochAt(date, '09:00', 'Europe/London')), date, time: '09:00' };
  const values = { taken, site: 'thigh', side: 'left', dose: null, note: null, createdAt, ...more };
  return { kind: 'injection', id: `injection-${date}`, values };
}

export function weightOn(date: string, kg: number) {
  return { kind: 'weight', id: `weight-${date}`, values: { date, time: null, kg, createdAt } };
}

export function stepsOn(date: string, steps: number) {
  return {
    kind: 'stepDay',
    id: `steps-${date}`,
    values: { date, steps, source: 'health', goal: 6000 },
  };
}

/** Drags a row to the left, which brings in its Edit and Delete buttons. */
export async function swipe(row: Locator) {
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = await row.boundingBox();
  const { mouse } = row.page();
  await mouse.move(x + width * 0.8, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * 0.2, y + height / 2, { steps: 6 });
  await mouse.up();
}

export function chart({ page }: Phone, name: string) {
  return page.getByRole('img', { name: `${name} chart` });
}

/** Where a line chart's dots are, in the order that the line joins them. */
export async function dotsOf(lineChart: Locator) {
  const path = await lineChart.getByTestId('chart-dots').getAttribute('d');
  return [...path.matchAll(/M([\d.]+) ([\d.]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

/** Gives how many times the screen was touched during `work`. */
export async function countTaps({ page }: Phone, work: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const counter = { taps: 0 };
    addEventListener('pointerdown', () => counter.taps++, { capture: true });
    return counter;
  });
  await work();
  return counter.evaluate(({ taps }) => taps);
}
