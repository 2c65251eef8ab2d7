import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { chromium } from 'playwright-core';
import { CHROMIUM_FLAGS, findChromium } from '#dev/chromium.ts';
import { ROOT } from '../native/reactNative.ts';
import { androidResources } from './androidResources.ts';
import { iosAssets, storeIcon } from './iosAssets.ts';

const PLAY_ICON_SIZE = 512;

const FILES_BY_FOLDER = {
  'android/app/src/main/res': androidResources(),
  'ios/Glp1Coach/Images.xcassets': iosAssets(),
  'assets/icon': {
    'icon.svg': storeIcon(PLAY_ICON_SIZE),
    'play-store.png': storeIcon(PLAY_ICON_SIZE),
  },
};

const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_FLAGS });
const page = await browser.newPage();

async function toPng(svg: string): Promise<Buffer> {
  await page.setContent(svg);
  return page.locator('svg').screenshot();
}

try {
  for (const [folder, files] of Object.entries(FILES_BY_FOLDER)) {
    for (const [name, text] of Object.entries(files)) {
      const path = join(ROOT, folder, name);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, name.endsWith('.png') ? await toPng(text) : text);
    }
    console.log(`${folder}: ${Object.keys(files).length} files`);
  }
} finally {
  await browser.close();
}
