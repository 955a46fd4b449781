import {randomUUID} from 'node:crypto';
import {SUPERVISOR} from '../../dev/seed/testLogins';
import {SAMPLE_PHOTO_URI} from '../../dev/standIns/photoPicker';
import {buildPermit} from '../support/builders';
import {issueTicketWithPhoto, SAMPLE_JPEG, stallPhotoUploads} from '../support/evidence';
import {createTestServices, startServices} from '../support/testServices';
import {waitUntil} from '../support/waitUntil';

describe('upload', () => {
  it('sends the photo of an issued ticket', async () => {
    const services = await createTestServices();
    const {photoId} = await issueTicketWithPhoto(services);

    await services.syncService.syncNow();

    const photos = await services.backend.database.selectFrom('photos').selectAll().execute();
    expect(photos).toMatchObject([{id: photoId, content: SAMPLE_JPEG}]);
  });

  it('queues nothing for a photo whose ticket is not issued', async () => {
    const {photoService, syncService} = await createTestServices({syncMode: 'returnToBase'});

    await photoService.takePhoto(randomUUID());

    expect(await syncService.listOutboxItems()).toEqual([]);
  });

  it('syncs a later ticket while a photo is stalled', async () => {
    const services = await createTestServices();
    stallPhotoUploads(services.device);

    for (let ticketCount = 0; ticketCount < 2; ticketCount++) {
      const {ticket} = await issueTicketWithPhoto(services);
      await waitUntil(async () =>
        expect(await services.ticketService.getTicket(ticket.id)).toMatchObject({
          syncState: 'synced',
        }),
      );
    }
  });

  it('downloads after Sync Now while a photo is stalled', async () => {
    const services = await createTestServices({syncMode: 'returnToBase'});
    stallPhotoUploads(services.device);
    await issueTicketWithPhoto(services);
    await services.backend.database.insertInto('permits').values(buildPermit()).execute();

    services.syncService.syncNow();

    await waitUntil(async () =>
      expect(await services.database.selectFrom('permits').select('id').execute()).toHaveLength(1),
    );
  });

  it('keeps a photo whose file is missing in the outbox, with the cause', async () => {
    const services = await createTestServices({syncMode: 'returnToBase'});
    const {photoId} = await issueTicketWithPhoto(services);
    await services.device.fileStore.deleteFile(`${photoId}.jpg`);

    await services.syncService.syncNow();

    expect(await services.syncService.listOutboxItems()).toMatchObject([
      {kind: 'photo', errorCode: 'photoMissing'},
    ]);
  });
});

describe('capture', () => {
  /** Opens the camera for `formId`, and restarts the app before the camera returns. */
  async function interruptCapture(formId) {
    const {device, photoService, stopServices} = await createTestServices();
    device.photoPicker.takePhoto = jest.fn(() => new Promise(() => {}));
    device.photoPicker.recoverPhoto = async () => SAMPLE_PHOTO_URI;
    photoService.takePhoto(formId);
    await waitUntil(() => expect(device.photoPicker.takePhoto).toHaveBeenCalled());
    stopServices();
    return startServices(device);
  }

  it('returns no photo when the officer cancels the camera', async () => {
    const {device, photoService} = await createTestServices();
    device.photoPicker.takePhoto = async () => null;

    expect(await photoService.takePhoto(randomUUID())).toEqual([]);
  });

  it('applies maxCount when the gallery does not', async () => {
    const {device, photoService} = await createTestServices();
    device.photoPicker.pickPhotos = async () => Array(6).fill(SAMPLE_PHOTO_URI);

    expect(await photoService.pickPhotos(2)).toHaveLength(2);
  });

  it('recovers an interrupted capture once', async () => {
    const formId = randomUUID();
    const {photoService} = await interruptCapture(formId);

    expect(await photoService.recoverPhoto(formId)).toHaveLength(1);
    expect(await photoService.recoverPhoto(formId)).toHaveLength(0);
  });

  it('does not give an interrupted capture to another form', async () => {
    const {photoService} = await interruptCapture(randomUUID());

    expect(await photoService.recoverPhoto(randomUUID())).toEqual([]);
  });
});

describe('viewing', () => {
  it("shows this device's photo offline", async () => {
    const services = await createTestServices();
    services.device.network.networkType.setValue('offline');
    const {photoId} = await issueTicketWithPhoto(services);

    expect(await services.photoService.getPhotoUri(photoId)).toBe(SAMPLE_PHOTO_URI);
  });

  it("downloads another device's photo", async () => {
    const author = await createTestServices();
    const {photoId} = await issueTicketWithPhoto(author);
    await author.syncService.syncNow();
    const {photoService} = await createTestServices({backend: author.backend, officer: SUPERVISOR});

    expect(await photoService.getPhotoUri(photoId)).toBe(SAMPLE_PHOTO_URI);
  });

  it('reports that a photo has not been uploaded yet', async () => {
    const {photoService} = await createTestServices();

    await expect(photoService.getPhotoUri(randomUUID())).rejects.toMatchObject({
      code: 'photoNotUploaded',
    });
  });
});
