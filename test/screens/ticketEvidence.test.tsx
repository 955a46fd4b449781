import {screen} from '@testing-library/react-native';
import {SAMPLE_COORDINATES} from '../../dev/standIns/location';
import {SAMPLE_PHOTO_URI} from '../../dev/standIns/photoPicker';
import {buildTicketDraft} from '../support/builders';
import {renderApp, restartApp} from '../support/renderApp';
import {checkPlate, fillField, fillTicketForm, pressButton} from '../support/screenActions';
import {waitUntil} from '../support/waitUntil';

async function openTicketForm() {
  await checkPlate('ABC123');
  await pressButton('Issue Ticket');
  await screen.findByLabelText('Location');
}

function renderAppWithDraft(overrides = {}) {
  return renderApp({
    prepare: ({draftService}) =>
      draftService.saveDraft({kind: 'ticket', values: buildTicketDraft(overrides)}),
  });
}

/** Presses Save, and returns the ticket that the server receives. */
async function saveTicket(backend) {
  await pressButton('Save');
  return waitUntil(() =>
    backend.database.selectFrom('tickets').selectAll().executeTakeFirstOrThrow(),
  );
}

function listDrafts(database) {
  return database.selectFrom('drafts').selectAll().execute();
}

describe('photos', () => {
  it('offers no fifth photo', async () => {
    await renderApp();
    await openTicketForm();
    await pressButton('Take photo');
    await screen.findByLabelText('Photo 1 of 1');

    await pressButton('Choose from gallery');

    expect(await screen.findByLabelText('Photo 4 of 4')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Take photo')).toBeNull();
  });

  it('issues the ticket without a removed photo', async () => {
    const {backend} = await renderApp();
    await openTicketForm();
    await fillTicketForm();
    await pressButton('Choose from gallery');

    await pressButton('Remove photo 2');
    await pressButton('Remove');

    expect((await saveTicket(backend)).photoIds).toHaveLength(3);
  });

  it('opens a thumbnail on Ticket Detail full screen', async () => {
    await renderApp();
    await openTicketForm();
    await fillTicketForm();
    await pressButton('Take photo');
    await screen.findByLabelText('Photo 1 of 1');
    await pressButton('Save');
    await screen.findByText('1 photo');

    await pressButton('Photo 1 of 1');

    expect(await screen.findByLabelText('Photo')).toHaveProp('source', {uri: SAMPLE_PHOTO_URI});
  });

  it('links to the settings when the camera is denied', async () => {
    const {device} = await renderApp();
    device.permissions.setPermission('camera', false);
    await openTicketForm();

    await pressButton('Take photo');
    await pressButton('Open settings');

    expect(device.permissions.settingsOpenCount.getValue()).toBe(1);
  });

  it('says so when a photo cannot be stored', async () => {
    const {device} = await renderApp();
    device.fileStore.moveFile = () => Promise.reject(new Error('ENOSPC'));
    await openTicketForm();

    await pressButton('Take photo');

    expect(await screen.findByText(/The photo could not be added/)).toBeOnTheScreen();
  });
});

describe('GPS', () => {
  it('attaches the position', async () => {
    const {backend} = await renderApp();
    await openTicketForm();
    await fillTicketForm();
    await screen.findByLabelText('The GPS position will be attached.');

    expect(await saveTicket(backend)).toMatchObject(SAMPLE_COORDINATES);
  });

  it('saves while no fix has arrived', async () => {
    const {backend, device} = await renderApp();
    device.location.getCoordinates = () => new Promise(() => {});
    await openTicketForm();
    await fillTicketForm();

    expect(await saveTicket(backend)).toMatchObject({lat: null, lng: null});
  });

  it('keeps the position at which a draft was written', async () => {
    const {backend} = await renderAppWithDraft({lat: 40.7, lng: -74});

    await pressButton('Continue');

    expect(await saveTicket(backend)).toMatchObject({lat: 40.7, lng: -74});
  });
});

describe('drafts', () => {
  it('restores the text and the photos after a restart', async () => {
    const {database, device} = await renderApp();
    await openTicketForm();
    await pressButton('Take photo');
    await screen.findByLabelText('Photo 1 of 1');
    await fillField('Notes', 'Blocking the ramp');
    await waitUntil(async () => expect((await listDrafts(database))[0].data).toContain('ramp'));

    restartApp(device);
    await pressButton('Continue');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Blocking the ramp');
    expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  it('recovers the photo when the process ends while the camera is open', async () => {
    const {device} = await renderApp();
    device.photoPicker.takePhoto = jest.fn(() => new Promise(() => {}));
    device.photoPicker.recoverPhoto = async () => SAMPLE_PHOTO_URI;
    await openTicketForm();
    await pressButton('Take photo');
    await waitUntil(() => expect(device.photoPicker.takePhoto).toHaveBeenCalled());

    restartApp(device);
    await pressButton('Continue');

    expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  it('stores no draft for a form that is left unchanged', async () => {
    const {database} = await renderApp();
    await openTicketForm();
    await pressButton(/More details/);

    await pressButton('Back');

    await screen.findByRole('tab', {name: 'Patrol'});
    expect(await listDrafts(database)).toEqual([]);
  });

  it('deletes the draft when the officer discards the form', async () => {
    const {database} = await renderAppWithDraft();
    await pressButton('Continue');
    await screen.findByLabelText('Location');

    await pressButton('Back');
    await screen.findByText('Discard your changes?');
    await pressButton('Discard');

    await waitUntil(async () => expect(await listDrafts(database)).toEqual([]));
  });

  it('deletes the draft when the officer discards it on Patrol', async () => {
    const {database} = await renderAppWithDraft();

    await pressButton('Discard');
    await screen.findByText('Discard your changes?');
    await pressButton('Discard');

    await waitUntil(async () => expect(await listDrafts(database)).toEqual([]));
  });
});
