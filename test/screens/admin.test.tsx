import {screen} from '@testing-library/react-native';
import {OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {EXPIRED_METER, RIVERSIDE, ZONES} from '../../dev/seed/town';
import {createNetworkError} from '../../dev/standIns/network';
import {buildPermit} from '../support/builders';
import {renderAdmin, saveForm} from '../support/renderAdmin';
import {renderApp} from '../support/renderApp';
import {fillField, openTab, pressButton} from '../support/screenActions';
import {startEmptyBackend} from '../support/testBackend';
import {waitUntil} from '../support/waitUntil';

async function renderFreshInstall(officer) {
  const backend = await startEmptyBackend();
  await backend.database.insertInto('officers').values(officer).execute();
  return renderApp({backend, officer, syncMode: null});
}

describe('lists', () => {
  const prepare = ({backend}) => {
    const permits = Array.from({length: 60}, (_value, index) =>
      buildPermit({plate: `P${100 + index}`}),
    );
    return backend.database.insertInto('permits').values(permits).execute();
  };

  it('hides Admin from an officer', async () => {
    await renderApp();

    await openTab('More');

    await screen.findByText('Sync Status');
    expect(screen.queryByText('Admin')).toBeNull();
  });

  it('finds a permit beyond the first page', async () => {
    await renderAdmin('Permits', {prepare});

    await fillField('Search plate or type', 'p-159');

    expect(await screen.findByText(/P159/)).toBeOnTheScreen();
  });

  it('keeps the loaded rows when the next page fails', async () => {
    const {device} = await renderAdmin('Permits', {prepare});
    await screen.findByText(/P100/);
    device.network.setInterceptor(request => Promise.reject(createNetworkError(request)));

    await pressButton('Load more');

    expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
    expect(screen.getByText(/P100/)).toBeOnTheScreen();
  });

  it('asks for a connection, then loads by itself', async () => {
    const {device} = await renderAdmin('Zones', {
      prepare: services => services.device.network.networkType.setValue('offline'),
    });
    await screen.findByText('Admin needs a connection');

    device.network.networkType.setValue('wifi');

    expect(await screen.findByText('Station Lot')).toBeOnTheScreen();
  });
});

describe('forms', () => {
  it('creates a permit for a year in the default state', async () => {
    const {listRecords} = await renderAdmin('Permits');
    await pressButton('Add permit');
    await fillField('Plate', 'abc-123');
    await fillField('Type', 'Resident');
    await pressButton('Riverside');

    await saveForm();

    expect(await listRecords('permits')).toMatchObject([
      {
        plate: 'ABC123',
        state: 'CA',
        zoneIds: [RIVERSIDE.id],
        validFrom: '2027-01-08',
        validTo: '2028-01-07',
      },
    ]);
  });

  it('shows each error of an empty permit form', async () => {
    await renderAdmin('Permits');
    await pressButton('Add permit');

    await pressButton('Save');

    expect(await screen.findByText('Enter 2 to 8 letters or digits.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one zone.')).toBeOnTheScreen();
  });

  it('lists a new scofflaw entry after the save', async () => {
    await renderAdmin('Scofflaws');
    await pressButton('Add entry');
    await fillField('Plate', 'XYZ789');
    await fillField('Unpaid tickets', '6');
    await fillField('Amount due', '485,5');

    await saveForm();

    expect(await screen.findByText('$485.50')).toBeOnTheScreen();
  });

  it('saves the feed codes of a zone, one per line', async () => {
    const {listRecords} = await renderAdmin('Zones');
    await pressButton(/Riverside/);
    await fillField('Feed codes', '4102\n RS-1 \n\n');

    await saveForm();

    expect(await listRecords('zones')).toContainEqual(
      expect.objectContaining({id: RIVERSIDE.id, feedCodes: ['4102', 'RS-1']}),
    );
  });

  it('refuses a second zone with the same name', async () => {
    await renderAdmin('Zones');
    await pressButton('Add zone');
    await fillField('Name', 'downtown');

    await pressButton('Save');

    expect(await screen.findByText('That name is already in use.')).toBeOnTheScreen();
  });

  it('deletes a violation code after confirmation', async () => {
    const {listRecords} = await renderAdmin('Violations');
    await pressButton(/Expired meter/);

    await pressButton('Delete');
    await pressButton('Delete for everyone');

    await screen.findByText('Deleted.');
    expect((await listRecords('violationCodes')).map(({id}) => id)).not.toContain(EXPIRED_METER.id);
  });

  it('keeps typed text while the connection is lost', async () => {
    const {device} = await renderAdmin('Zones');
    await pressButton('Add zone');
    await fillField('Name', 'Harbor');

    device.network.networkType.setValue('offline');
    await screen.findByText(/What you entered stays here/);
    device.network.networkType.setValue('wifi');
    await saveForm();

    expect(await screen.findByText('Harbor')).toBeOnTheScreen();
  });

  it('creates one record when Save is repeated after a lost response', async () => {
    const {device, listRecords} = await renderAdmin('Zones');
    await pressButton('Add zone');
    await fillField('Name', 'Harbor');
    device.network.setInterceptor(async (request, sendRequest) => {
      await sendRequest(request);
      throw createNetworkError(request);
    });
    await pressButton('Save');
    await screen.findAllByText(/The server cannot be reached/);

    device.network.setInterceptor(null);
    await saveForm();

    expect(await listRecords('zones')).toHaveLength(ZONES.length + 1);
  });

  it('asks before Back discards typed text', async () => {
    await renderAdmin('Zones');
    await pressButton('Add zone');
    await fillField('Name', 'Harbor');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('operator settings', () => {
  it('shows an edit on the sample ticket before it is saved', async () => {
    await renderAdmin('Operator settings');

    await fillField('Notice', 'Pay at the harbor office.');

    expect(await screen.findByText('Pay at the harbor office.')).toBeOnTheScreen();
  });

  it('keeps the sample ticket while a retention field is empty', async () => {
    await renderAdmin('Operator settings');

    await fillField('Days to keep camera plate reads', '');
    await fillField('Notice', 'Pay at the harbor office.');

    expect(await screen.findByText('Pay at the harbor office.')).toBeOnTheScreen();
  });

  it('keeps a setting that another supervisor changed meanwhile', async () => {
    const {backend, listRecords} = await renderAdmin('Operator settings');
    await fillField('Days to keep camera plate reads', '7');
    await backend.database.updateTable('settings').set({paymentDueDays: 14}).execute();

    await saveForm();

    expect(await listRecords('settings')).toMatchObject([
      {plateReadRetentionDays: 7, paymentDueDays: 14},
    ]);
  });
});

describe('setup checklist', () => {
  it('marks a step as done after its save', async () => {
    await renderFreshInstall(SUPERVISOR);
    await pressButton(/Add a zone/);
    await pressButton('Add zone');
    await fillField('Name', 'Harbor');
    await saveForm();
    await screen.findByText('Harbor');

    await pressButton('Back');

    expect(await screen.findByText('1 of 4 done')).toBeOnTheScreen();
  });

  it('disappears when the last step is done', async () => {
    const prepare = async ({backend, syncService}) => {
      await backend.database.deleteFrom('violationCodes').execute();
      await syncService.downloadChanges();
    };
    const {backend} = await renderApp({officer: SUPERVISOR, syncMode: null, prepare});
    await screen.findByText('3 of 4 done');

    await backend.database.insertInto('violationCodes').values(EXPIRED_METER).execute();

    await waitUntil(() => expect(screen.queryByText('Set up Curbmark')).toBeNull());
  });

  it('is replaced by a notice for an officer', async () => {
    await renderFreshInstall(OFFICER);

    expect(await screen.findByText('Not set up yet')).toBeOnTheScreen();
    expect(screen.queryByText('Set up Curbmark')).toBeNull();
  });
});
