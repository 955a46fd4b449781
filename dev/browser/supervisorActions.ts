import type {Officer} from '@curbmark/domain/officer';
import {SETTINGS} from '../seed/town';
import type {AppPage} from './appPage';

/** Saves a form and waits until it has closed. */
export async function saveForm(app: AppPage): Promise<void> {
  await app.pressControl('Save');
  await app.findElement('Save').waitFor({state: 'hidden'});
}

/** Fills the required operator settings with those of the seed. */
export async function fillSettingsForm(app: AppPage): Promise<void> {
  await app.fillField('Name', SETTINGS.operatorName);
  await app.page.getByRole('combobox', {name: 'Default state'}).selectOption(SETTINGS.defaultState);
  await app.pressControl('Time zone');
  await app.fillField('Search city or country', 'los angeles');
  await app.pressControl('Pacific Time');
}

export async function fillViolationCodeForm(app: AppPage): Promise<void> {
  await app.fillField('Code', 'P01');
  await app.fillField('Description', 'Expired meter');
  await app.fillField('Fine', '35.00');
}

export async function fillStaffForm(app: AppPage, {name, email, badgeNo}: Officer): Promise<void> {
  await app.fillField('Name', name);
  await app.fillField('E-mail', email);
  await app.fillField('Badge', badgeNo);
}

/** Presses `buttonName` and answers the document picker with a file. */
export async function chooseFile(
  app: AppPage,
  buttonName: string,
  {name, content}: {name: string; content: string | Buffer},
): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl(buttonName);
  await (await fileChooser).setFiles({name, mimeType: '', buffer: Buffer.from(content)});
}

export function scrollToText(app: AppPage, text: string | RegExp): Promise<void> {
  return app.findElement(text).evaluate(element => element.scrollIntoView({block: 'center'}));
}

/** Waits until a toast has appeared and disappeared. */
export async function waitForToast(app: AppPage, text: string | RegExp): Promise<void> {
  await app.waitForText(text);
  await app.findElement(text).waitFor({state: 'hidden'});
}

/** Closes `screenCount` screens, and waits for each to leave the page. */
export async function goBack(app: AppPage, screenCount = 1): Promise<void> {
  for (let index = 0; index < screenCount; index++) {
    const button = await app.findElement('Back').elementHandle();
    await button?.click();
    await button?.waitForElementState('hidden');
  }
}
