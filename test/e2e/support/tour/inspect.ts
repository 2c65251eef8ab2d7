import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MAX_TEXT_SCALE, size } from '#app/ui/tokens.ts';
import type { Phone } from '../Phone.ts';
import { layoutFaults } from './layoutFaults.ts';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** The dark theme changes only colours, so the other rules would find the same again. */
export const COLOR_RULES = ['color-contrast', 'link-in-text-block'];
const SMALL_PHONE = { width: 320, height: 568 };
const USUAL_PHONE = { width: 390, height: 844 };
/** Taller than any screen but the long lists, whose rows are all alike. */
const MAX_UNROLLED_HEIGHT = 4000;

/** Parts that measure themselves draw again a frame later, so this waits for a frame with no change. */
export function settle(page: Page) {
  return page.evaluate(async () => {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
    while (hasChanged) {
      hasChanged = false;
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
    await document.fonts.ready;
  });
}

/** Makes the window as tall as its content, since axe passes over text that is scrolled away. */
export async function unroll(page: Page) {
  const { width, height } = page.viewportSize();
  const hidden = await page.evaluate(() => {
    const front = document.querySelector('[aria-modal]') ?? document;
    const parts = [...front.querySelectorAll('div:not([aria-hidden="true"] *)')];
    return Math.max(...parts.map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight));
  });
  await page.setViewportSize({ width, height: Math.min(height + hidden, MAX_UNROLLED_HEIGHT) });
}

export async function violations(page: Page, runOnly = WCAG_TAGS): Promise<string[]> {
  // Left alone, the builder sends the whole of axe to the page again for each run.
  const isLoaded = await page.evaluate(() => 'axe' in window);
  const results = await new AxeBuilder({ page, axeSource: isLoaded ? 'undefined' : undefined })
    .options({
      runOnly,
      selectors: false,
      resultTypes: ['violations'],
      reporter: 'no-passes',
      preload: false,
    })
    .setLegacyMode()
    .analyze();
  return results.violations.flatMap(({ help, nodes }) =>
    nodes.map(({ html }) => `${help}: ${html}`),
  );
}

/** Every fault of the view in front: by axe in both themes, and of layout at each size. */
export async function inspect(phone: Phone): Promise<string[]> {
  const { page } = phone;
  const faults = [];
  async function look(setting: string, find: () => Promise<string[]>) {
    await settle(page);
    faults.push(...(await find()).map((fault) => `(${setting}) ${fault}`));
  }

  for (const scale of [MAX_TEXT_SCALE, 1]) {
    await phone.setTextScale(scale);
    for (const viewport of scale === 1 ? [SMALL_PHONE, USUAL_PHONE] : [USUAL_PHONE, SMALL_PHONE]) {
      await page.setViewportSize(viewport);
      await look(`${viewport.width} wide, ${scale * 100}% text`, () =>
        page.evaluate(layoutFaults, size.target),
      );
    }
  }

  await unroll(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await look('dark', () => violations(page, COLOR_RULES));
  await page.emulateMedia({ colorScheme: 'light' });
  await look('light', () => violations(page));
  await page.setViewportSize(USUAL_PHONE);
  return faults;
}
