import {screen} from '@testing-library/react-native';
import {REVOKED_CODE, SPRING_FAIR_CODE, USED_CODE} from '../../dev/seed/samplePasses';
import {seedGateActivity} from '../../dev/seed/seedEvents';
import {SUPERVISOR} from '../../dev/seed/testLogins';
import {createGate, startEntryBackend} from '../support/entry';
import {readQrCodes} from '../support/printouts';
import {renderApp} from '../support/renderApp';
import {fillField, openTab, pressButton} from '../support/screenActions';
import {waitUntil} from '../support/waitUntil';

let backend;
let device;

beforeEach(async () => {
  backend = await startEntryBackend();
  ({device} = await renderApp({backend, officer: SUPERVISOR}));
  await openTab('More');
  await pressButton('Events');
});

async function openPasses(eventName = /Winter Concert/) {
  await pressButton(eventName);
  await pressButton(/^Passes/);
}

async function openPass(code) {
  await openPasses();
  await pressButton(new RegExp(code));
}

describe('an event', () => {
  it("is created with times in the operator's time zone", async () => {
    device.datePicker.pickTime = async () => '19:30';
    await pressButton('Add event');
    await fillField('Name', 'Night Market');
    await pressButton('Start time');
    await screen.findByText('7:30 PM');

    await pressButton('Save');

    expect(await screen.findByText('Today, 7:30 PM to 11:00 PM')).toBeOnTheScreen();
    const {data} = await backend.supervisor.get('/reference/events?search=Night');
    expect(data.records).toMatchObject([{startsAt: '2027-01-09T03:30:00.000Z'}]);
  });

  it('opens after its creation, to take passes', async () => {
    await pressButton('Add event');
    await fillField('Name', 'Night Market');

    await pressButton('Save');

    expect(await screen.findByRole('button', {name: 'Add passes'})).toBeOnTheScreen();
  });

  it('moves its end with its start date, across a change of UTC offset', async () => {
    device.datePicker.pickDate = async () => '2027-07-04';
    await pressButton('Add event');

    await pressButton('Start date');

    expect(await screen.findAllByText('Jul 4, 2027')).toHaveLength(2);
    expect(screen.getByText('11:00 PM')).toBeOnTheScreen();
  });

  it('cannot end before it starts', async () => {
    device.datePicker.pickTime = async () => '09:00';
    await pressButton('Add event');
    await fillField('Name', 'Night Market');
    await pressButton('End time');
    await screen.findByText('9:00 AM');

    await pressButton('Save');

    expect(await screen.findByText('The end cannot be before the start.')).toBeOnTheScreen();
  });

  it('is listed with its end once it has ended', async () => {
    device.datePicker.pickDate = async () => '2027-01-01';
    await pressButton(/Winter Concert/);
    await pressButton('Edit event');
    await pressButton('Start date');
    await screen.findAllByText('Jan 1, 2027');
    await pressButton('Save');
    await screen.findByRole('heading', {name: 'Winter Concert'});

    await pressButton('Back');

    expect(await screen.findByText('Ended Jan 1, 2027, 11:00 PM')).toBeOnTheScreen();
  });

  it('shows its new name after an edit', async () => {
    await pressButton(/Winter Concert/);
    await pressButton('Edit event');
    await fillField('Name', 'Midwinter Concert');

    await pressButton('Save');

    expect(await screen.findByRole('heading', {name: 'Midwinter Concert'})).toBeOnTheScreen();
  });

  it('is deleted with its passes', async () => {
    await pressButton(/Winter Concert/);

    await pressButton('Delete');
    await pressButton('Delete for everyone');

    await screen.findByText('Deleted.');
    expect(await backend.getPass('CODE1')).toBeUndefined();
  });

  it('shows its counts per gate', async () => {
    await seedGateActivity(backend);

    await pressButton(/Winter Concert/);

    expect(await screen.findByText('Already used: 1 Invalid: 1')).toBeOnTheScreen();
  });

  it('shows both devices and times of a conflict', async () => {
    await seedGateActivity(backend);
    await pressButton(/Winter Concert/);

    await pressButton(/^Conflicts/);

    expect(
      await screen.findByText('First used 1:02 PM on M3XD Admitted 1:03 PM on T8WB'),
    ).toBeOnTheScreen();
  });
});

describe('a pass', () => {
  it('is generated in a batch', async () => {
    await openPasses(/Spring Fair/);
    await pressButton('Add passes');
    await pressButton(/Generate passes/);
    await fillField('Number of passes', '3');
    await fillField('Prefix', 'VIP-');

    await pressButton('Generate');

    await screen.findByText('3 passes generated.');

    expect(await screen.findAllByText(/^VIP-\w{12}$/)).toHaveLength(3);
  });

  it("is exported in its event's CSV file", async () => {
    await openPasses(/Spring Fair/);

    await pressButton('Export CSV');

    await waitUntil(() => expect(device.shareSheet.sharedFiles).toHaveLength(1));
    const [, ...lines] = (await device.shareSheet.sharedFiles[0].text()).trim().split('\r\n');
    expect(lines).toEqual([`${SPRING_FAIR_CODE},unused,,,Spring Fair`]);
  });

  it('is refused when the event already has its code', async () => {
    await openPasses();
    await pressButton('Add passes');
    await pressButton(/Type a code/);
    await fillField('Pass code', 'CODE1');

    await pressButton('Save');

    expect(await screen.findByText('That code is already in use.')).toBeOnTheScreen();
  });

  it('is shown as a QR code', async () => {
    await openPass('CODE1');

    expect(await screen.findByRole('img', {name: /CODE1/})).toBeOnTheScreen();
  });

  it('is printed as a QR code', async () => {
    await openPass('CODE1');

    await pressButton('Print');

    const {printouts} = device.printerHardware;
    await waitUntil(() => expect(printouts.getValue()).toHaveLength(1));
    expect(await readQrCodes(printouts.getValue()[0])).toEqual(['CODE1']);
  });

  it('offers Printer Setup after a failed print', async () => {
    device.printerHardware.updateSettings({fault: 'paperOut'});
    await openPass('CODE1');

    await pressButton('Print');

    await screen.findByText('The printer is out of paper. Load a new roll.');
    expect(screen.getByRole('button', {name: 'Printer Setup'})).toBeOnTheScreen();
  });

  it('shows an admission that happens while it is open', async () => {
    const gate = await createGate(backend);
    await openPass('CODE1');
    await screen.findByRole('img', {name: /CODE1/});

    await gate.scanCode('CODE1');

    expect(await screen.findByText(`Admitted on device ${gate.deviceId}`)).toBeOnTheScreen();
  });

  it('is listed as used after an admission', async () => {
    const gate = await createGate(backend);
    await openPasses();
    await screen.findByText('CODE1');

    await gate.scanCode('CODE1');

    expect(await screen.findByRole('button', {name: /^Used$/})).toBeOnTheScreen();
  });

  it('stays revoked when its code is edited', async () => {
    await openPass(REVOKED_CODE);
    await pressButton('Edit pass');
    await fillField('Pass code', 'WC-1');

    await pressButton('Save');

    await screen.findByRole('img', {name: /WC-1$/});
    expect(screen.getByText('Gates refuse this pass')).toBeOnTheScreen();
  });

  it('is restored after a revocation', async () => {
    await openPass(REVOKED_CODE);

    await pressButton('Restore pass');

    await screen.findByText('Unused');
    expect((await backend.getPass(REVOKED_CODE)).revokedAt).toBeNull();
  });

  it('is revoked', async () => {
    await openPass('CODE1');

    await pressButton('Revoke');

    await screen.findByText('Gates refuse this pass');
    expect((await backend.getPass('CODE1')).revokedAt).toBe('2027-01-08T21:30:00.000Z');
  });

  it('becomes unused when its admission is undone', async () => {
    await seedGateActivity(backend);
    await openPass(USED_CODE);

    await pressButton('Undo admission');
    await pressButton('Make unused');

    expect(await screen.findByText('Unused')).toBeOnTheScreen();
  });

  it('is not requested again after its deletion', async () => {
    const {id} = await backend.getPass('CODE1');
    await openPass('CODE1');
    await pressButton('Delete');
    const requestUrls = [];
    device.network.setInterceptor((request, sendRequest) => {
      requestUrls.push(request.url);
      return sendRequest(request);
    });

    await pressButton('Delete for everyone');

    await waitUntil(() => expect(requestUrls).toContain('/reference/passes'));
    expect(requestUrls).not.toContain(`/passes/${id}`);
  });

  it('is deleted', async () => {
    await openPass('CODE1');

    await pressButton('Delete');
    await pressButton('Delete for everyone');

    await screen.findByText('Deleted.');
    expect(await backend.getPass('CODE1')).toBeUndefined();
  });
});
