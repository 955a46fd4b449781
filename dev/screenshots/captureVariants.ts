import type {Page} from 'playwright-core';
import sharp from 'sharp';
import type {AppPage} from '../browser/appPage';
import type {BrowserSession} from '../browser/startBrowserSession';

/** Each module in scenarios/ exports one as `runScenario`. It starts on an empty database. */
export type Scenario = (
  session: BrowserSession,
  captureState: (app: AppPage, stateName: string) => Promise<void>,
) => Promise<void>;

const MARGIN = 16;
const LAYOUT_DELAY_MS = 300;
const SMALL_VIEWPORT = {width: 320, height: 640};
const LARGE_VIEWPORT = {width: 412, height: 860};

/** The last variant is the one in which a scenario runs. */
const VARIANTS = [
  {viewport: SMALL_VIEWPORT, colorScheme: 'dark', language: 'es'},
  {viewport: SMALL_VIEWPORT, colorScheme: 'light', language: 'en'},
  {viewport: LARGE_VIEWPORT, colorScheme: 'dark', language: 'en'},
  {viewport: LARGE_VIEWPORT, colorScheme: 'light', language: 'en'},
] as const;

/** Writes one image that shows the current screen in both themes, widths and languages. */
export async function captureVariants(page: Page, outputPath: string): Promise<void> {
  const images = [];
  let left = MARGIN;
  for (const {viewport, colorScheme, language} of VARIANTS) {
    // Chromium drops the media change event if a render reads the query before the next frame.
    await page.emulateMedia({colorScheme});
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.evaluate(languageCode => window.setSystemLanguage(languageCode), language);
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    images.push({input: await page.screenshot(), left, top: MARGIN});
    left += viewport.width + MARGIN;
  }
  await sharp({
    create: {
      width: left,
      height: LARGE_VIEWPORT.height + 2 * MARGIN,
      channels: 3,
      background: '#C9D0DE',
    },
  })
    .composite(images)
    .toFile(outputPath);
}
