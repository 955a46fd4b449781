import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {checkPlate, openPatrol} from '../../dev/browser/officerActions';
import {startBrowserSession} from '../../dev/browser/startBrowserSession';
import {
  fillSettingsForm,
  fillStaffForm,
  fillViolationCodeForm,
  saveForm,
} from '../../dev/browser/supervisorActions';
import {OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {addCleanup} from '../support/cleanup';

jest.setTimeout(300_000);

function runCreateSupervisor({config: {DATABASE_URL}}, {email, name, badgeNo}) {
  const options = ['--email', email, '--name', name, '--badge-no', badgeNo];
  return promisify(execFile)('npm', ['run', 'create-supervisor', '--', ...options], {
    env: {...process.env, DATABASE_URL},
  });
}

async function addFromChecklist(app, stepName, buttonName, fillForm) {
  await app.pressControl(stepName);
  await app.pressControl(buttonName);
  await fillForm(app);
  await saveForm(app);
  await app.pressControl('Back');
}

it('check 1: on a fresh install, a violation code that a supervisor adds reaches the ticket picker of an officer', async () => {
  const session = await startBrowserSession();
  addCleanup(session.stopSession);
  await runCreateSupervisor(session.backend, SUPERVISOR);
  const supervisorApp = await session.openDevice();
  await supervisorApp.signIn(SUPERVISOR);
  await supervisorApp.pressControl('Enter your settings');
  await fillSettingsForm(supervisorApp);
  await saveForm(supervisorApp);
  await addFromChecklist(supervisorApp, 'Add a zone', 'Add zone', app =>
    app.fillField('Name', 'Downtown'),
  );
  await addFromChecklist(supervisorApp, 'Add your staff', 'Add person', app =>
    fillStaffForm(app, OFFICER),
  );
  const officerApp = await openPatrol(session, OFFICER);

  await addFromChecklist(supervisorApp, 'Add a violation code', 'Add code', fillViolationCodeForm);

  await checkPlate(officerApp, 'ABC123');
  await officerApp.pressControl('Issue Ticket');
  await officerApp.pressControl('Violation');
  const option = officerApp.page.getByRole('radio', {name: 'P01'});
  expect(await option.innerText()).toMatch(/P01\s+Expired meter\s+\$35\.00/);
});
