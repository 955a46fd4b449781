import {OFFICER} from '../seed/testLogins';
import type {AppPage} from './appPage';
import type {BrowserSession} from './startBrowserSession';

/** Opens a new phone, signs in and starts a live shift in the first zone. */
export async function openPatrol(session: BrowserSession, officer = OFFICER): Promise<AppPage> {
  const app = await session.openDevice();
  await app.signIn(officer);
  await app.pressControl('Start');
  await app.waitForText('This shift');
  return app;
}

export async function checkPlate(app: AppPage, plate: string): Promise<void> {
  await app.pressControl('Patrol');
  await app.fillField('Plate', plate);
  await app.page.keyboard.press('Enter');
  await app.waitForText('Issue Ticket');
}

export async function fillTicketForm(app: AppPage, violationCode = 'P01'): Promise<void> {
  await app.fillField('Location', '118 Main St');
  await app.pressControl('Violation');
  await app.page.getByRole('radio', {name: violationCode}).click();
}

/** Ends on Ticket Detail. */
export async function issueTicket(
  app: AppPage,
  plate: string,
  violationCode?: string,
): Promise<void> {
  await checkPlate(app, plate);
  await app.pressControl('Issue Ticket');
  await fillTicketForm(app, violationCode);
  await app.pressControl('Save');
  await app.waitForText('Issued');
  await app.waitForText(/^(Printed|Print failed.*)$/);
}
