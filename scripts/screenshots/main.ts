import { rm, writeFile } from 'node:fs/promises';
import getPort from 'get-port';
import { type Browser, chromium } from 'playwright-core';
import { palettes } from '#app/ui/tokens.ts';
import { CHROMIUM_FLAGS, findChromium } from '#dev/chromium.ts';
import { startStack } from '#dev/stack.ts';
import { buildPreview } from '#dev/web/buildPreview.ts';
import { throwawayDatabase } from '#test/support/throwawayDatabase.ts';
import { takeScreens } from './takeScreens.ts';

const PICTURE = 'docs/images/screens.png';
const MAX_KILOBYTES = 600;
const PHONE = {
  viewport: { width: 412, height: 915 },
  timezoneId: 'Europe/London',
  reducedMotion: 'reduce',
} as const;

async function sideBySide(browser: Browser, screens: Buffer[]): Promise<Buffer> {
  const images = screens.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  const page = await browser.newPage();
  await page.setContent(`
    <style>
      main { display: flex; gap: 24px; width: max-content }
      img { border: 8px solid ${palettes.light.inkSoft}; border-radius: 36px }
    </style>
    <main>${images.join('')}</main>`);
  return page.locator('main').screenshot({ omitBackground: true });
}

async function drawPicture(appUrl: string): Promise<Buffer> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    // Text is then drawn as a phone draws it, and its grey edges make a smaller file.
    args: [...CHROMIUM_FLAGS, '--disable-lcd-text', '--font-render-hinting=none'],
  });
  try {
    return await sideBySide(browser, await takeScreens(await browser.newPage(PHONE), appUrl));
  } finally {
    await browser.close();
  }
}

const builtPreview = await buildPreview();
const database = await throwawayDatabase();
try {
  const port = await getPort({ host: '127.0.0.1' });
  const stack = await startStack({ databaseUrl: database.url, port, builtPreview });
  const picture = await drawPicture(stack.appUrl).finally(() => stack.close());

  const kilobytes = Math.ceil(picture.length / 1000);
  if (kilobytes > MAX_KILOBYTES) {
    throw new Error(`The picture is ${kilobytes} kB, over its ${MAX_KILOBYTES}.`);
  }
  await writeFile(new URL(`../../${PICTURE}`, import.meta.url), picture);
  console.log(`${PICTURE}: ${kilobytes} kB`);
} finally {
  await database.drop();
  await rm(builtPreview, { recursive: true });
}
