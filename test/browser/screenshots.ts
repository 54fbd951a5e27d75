import {fileURLToPath} from 'node:url';

import {test} from './fixtures';
import {tourEverything} from './tours';

tourEverything('pictures', async (page, scene) => {
  // Long enough for a toast to slide in.
  await page.waitForTimeout(300);
  await page.screenshot({path: fileURLToPath(new URL(`../../screenshots/${test.info().project.name}/${scene}.png`, import.meta.url))});
});
