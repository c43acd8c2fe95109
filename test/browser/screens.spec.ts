import * as driving from '../screenshots/scenes/driving';
import * as map from '../screenshots/scenes/map';
import * as onboarding from '../screenshots/scenes/onboarding';
import * as settings from '../screenshots/scenes/settings';
import { expect, test } from './fixtures';
import { auditScreen } from './support/audit';

const UPRIGHT = { width: 320, height: 568 };
const TURNED = { width: 568, height: 320 };

const { speeding, toll, offlineAndLost } = driving;
const SCENES = {
  ...onboarding,
  ...map,
  ...settings,
  speeding,
  toll,
  offlineAndLost,
};

for (const [title, scene] of Object.entries(SCENES)) {
  test(`${title} is accessible and fits the smallest phone`, ({ openDevice }) =>
    scene({
      openDevice: options => openDevice({ ...options, viewport: UPRIGHT }),
      async shoot({ page }, name, options) {
        for (const size of options?.landscape ? [TURNED, UPRIGHT] : [UPRIGHT]) {
          await page.setViewportSize(size);
          expect
            .soft(await auditScreen(page), `${name}, ${size.width} wide`)
            .toEqual([]);
        }
      },
    }));
}
