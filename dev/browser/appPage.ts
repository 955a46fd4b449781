import type {Officer} from '@curbmark/domain/officer';
import type {Browser, Locator, Page} from 'playwright-core';
import type {NetworkType} from '../../src/capabilities/Network';
import type {MailCatcher} from '../backend/mailCatcher';

const TIMEOUT_MS = 60_000;

/** Drives one phone in the preview by what a user sees. A string must match a whole text or label. */
export interface AppPage {
  page: Page;
  /** The last visible element with this text or accessible name. */
  findElement(name: string | RegExp): Locator;
  waitForText(name: string | RegExp): Promise<void>;
  pressControl(name: string | RegExp): Promise<void>;
  fillField(label: string, text: string): Promise<void>;
  slideToConfirm(actionName: string): Promise<void>;
  setNetworkType(networkType: NetworkType): Promise<void>;
  advanceClocks(durationMs: number): Promise<void>;
  signIn(officer: Pick<Officer, 'email'>): Promise<void>;
}

export async function openAppPage(
  browser: Browser,
  previewUrl: string,
  mailCatcher: MailCatcher,
): Promise<AppPage> {
  const page = await browser.newPage({
    viewport: {width: 412, height: 860},
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(TIMEOUT_MS);
  page.on('pageerror', error => console.error(error));
  await page.goto(previewUrl, {timeout: 3 * TIMEOUT_MS});
  const phone = page.locator('#phone');

  function findElement(name: string | RegExp): Locator {
    return phone
      .getByText(name, {exact: true})
      .or(phone.getByLabel(name, {exact: true}))
      .filter({visible: true})
      .last();
  }

  function fillField(label: string, text: string): Promise<void> {
    return phone.getByRole('textbox', {name: label, exact: true}).last().fill(text);
  }

  return {
    page,
    findElement,
    fillField,
    waitForText: name => findElement(name).waitFor(),
    pressControl: name => findElement(name).click(),
    setNetworkType: networkType =>
      page.evaluate(value => window.previewDevice.network.networkType.setValue(value), networkType),
    advanceClocks: durationMs =>
      page.evaluate(value => window.previewDevice.control.advanceClocks(value), durationMs),
    async slideToConfirm(actionName) {
      const track = findElement(actionName);
      await track.hover({position: {x: 28, y: 28}});
      const {right, top} = await track.evaluate(element => element.getBoundingClientRect());
      await page.mouse.down();
      await page.mouse.move(right, top + 28, {steps: 30});
      await page.mouse.up();
    },
    async signIn({email}) {
      await fillField('E-mail', email);
      const mail = mailCatcher.waitForMail(email);
      await findElement('Send code').click();
      await fillField('Sign-in code', (await mail).signInCode);
    },
  };
}
