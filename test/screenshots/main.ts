import { chromium, type Browser, type ViewportSize } from '@playwright/test';
import { Argument, Command } from 'commander';
import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { run } from '../../tools/cli/run';
import { chromiumOptions } from '../browser/support/chromium';
import { Device } from '../browser/support/device';
import { previewForTests } from '../browser/support/preview';
import type { Scene, Stage } from './scene';

const SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const SCENES = join(__dirname, 'scenes');
const AREAS = readdirSync(SCENES).map(file => parse(file).name);

async function photograph({ page }: Device, size: ViewportSize, stem: string) {
  await page.setViewportSize(size);
  let last: Buffer | undefined;
  // Layout, images and tiles each arrive in their own time: wait until the picture holds still.
  for (let tries = 0; tries < 10; tries++) {
    await page.waitForFunction(() =>
      [...window.preview.openMaps].every(map => map.loaded()),
    );
    const picture = await page.screenshot({
      path: `${stem}-${size.width}x${size.height}.png`,
      animations: 'disabled',
    });
    if (last?.equals(picture)) return;
    last = picture;
  }
}

const stageOf = (
  browser: Browser,
  url: string,
  viewport: ViewportSize,
  prefix: string,
): Stage => ({
  openDevice: options =>
    Device.open(browser, url, {
      ...options,
      viewport,
      deviceScaleFactor: 2,
      tiles: true,
      framed: true,
    }),
  async shoot(device, name, options) {
    await photograph(device, viewport, `${prefix}-${name}`);
    if (!options?.landscape) return;
    const turned = { width: viewport.height, height: viewport.width };
    await photograph(device, turned, `${prefix}-${name}`);
    await device.page.setViewportSize(viewport);
  },
});

async function shootAll(
  areas: string[],
  url: string,
  size: ViewportSize,
  out: string,
) {
  const browser = await chromium.launch(chromiumOptions());
  for (const area of areas) {
    const scenes: Record<string, Scene> = require(join(SCENES, area));
    for (const [name, scene] of Object.entries(scenes)) {
      const title = `${area}: ${name}, ${size.width} × ${size.height}`;
      try {
        await scene(stageOf(browser, url, size, join(out, area)));
        console.error(title);
      } catch (error) {
        console.error(`${title} failed. ${(error as Error).message}`);
        process.exitCode = 1;
      }
      await Promise.all(browser.contexts().map(context => context.close()));
    }
  }
  await browser.close();
}

run(
  new Command('screenshots')
    .description(
      'Saves a PNG of every screen and state, on a small phone and a usual one.',
    )
    .requiredOption('--out <dir>', 'where to write them')
    .addArgument(
      new Argument('[areas...]', 'only these')
        .choices(AREAS)
        .default(AREAS, 'all'),
    )
    .action(async (areas: string[], { out }: { out: string }) => {
      const { url, stop } = await previewForTests();
      try {
        await Promise.all(SIZES.map(size => shootAll(areas, url, size, out)));
      } finally {
        await stop();
      }
    }),
);
