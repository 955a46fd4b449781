import {signInDevice} from '../../dev/backend/headlessDevice';
import {ATTENDANT, OFFICER} from '../../dev/seed/testLogins';
import {RECEIPT_PRINTER, ZEBRA_PRINTER} from '../../dev/standIns/printer/bluetoothSerial';
import {updateSettings} from '../../server/src/settings/queries';
import {suggestConfig} from '../../src/services/printing/transports/suggestConfig';
import {buildTicketDraft} from '../support/builders';
import {createTestServices, startServices} from '../support/testServices';
import {waitUntil} from '../support/waitUntil';

const RECEIPT_CONFIG = suggestConfig(RECEIPT_PRINTER);

/** A phone with a Bluetooth printer and one ticket that has not printed. */
async function createPhoneWithTicket() {
  const services = await createTestServices();
  const {printerHardware} = services.device;
  await services.printerService.saveDefaultPrinter(RECEIPT_CONFIG);
  const ticket = await services.ticketService.issueTicket(buildTicketDraft());
  return {
    ...services,
    printerHardware,
    ticket,
    printTicket: () => services.printService.printTicket(ticket.id),
    getPrintCount: async () => (await services.ticketService.getTicket(ticket.id)).printCount,
    getPaperTexts: () => printerHardware.printouts.getValue().map(printout => printout.text),
  };
}

describe('printing a ticket', () => {
  it('uploads the raised printCount of a ticket that had already synced', async () => {
    const phone = await createPhoneWithTicket();
    await phone.syncService.syncNow();

    await phone.printTicket();
    await phone.printTicket();
    await phone.syncService.syncNow();

    const rows = await phone.backend.database.selectFrom('tickets').select('printCount').execute();
    expect(rows).toEqual([{printCount: 2}]);
  });

  it('keeps printCount at 0 when paper runs out during the job', async () => {
    const phone = await createPhoneWithTicket();
    phone.printerHardware.updateSettings({fault: 'paperOutMidJob'});

    expect(await phone.printTicket()).toBe('paperOut');
    expect(await phone.getPrintCount()).toBe(0);
  });

  it('prints one copy for two simultaneous requests', async () => {
    const phone = await createPhoneWithTicket();

    await Promise.all([phone.printTicket(), phone.printTicket()]);

    expect(phone.getPaperTexts()).toHaveLength(1);
  });

  it('says REPRINT only once a copy has printed', async () => {
    const phone = await createPhoneWithTicket();
    phone.printerHardware.updateSettings({fault: 'coverOpen'});
    await phone.printTicket();
    phone.printerHardware.updateSettings({fault: 'none'});

    await phone.printTicket();
    await phone.printTicket();

    expect(phone.getPaperTexts().map(text => text.includes('REPRINT'))).toEqual([false, true]);
  });

  it('uses the settings from the time of issue', async () => {
    const phone = await createPhoneWithTicket();
    await updateSettings(phone.backend.database, {operatorName: 'New Operator'});
    await phone.syncService.syncNow();

    await phone.printTicket();

    expect(phone.referenceService.requireSettings().operatorName).toBe('New Operator');
    expect(phone.getPaperTexts()[0]).toContain('Town of Alder Bay Parking');
  });

  it('does not delay other work while the printer connects', async () => {
    const phone = await createPhoneWithTicket();
    phone.printerHardware.updateSettings({fault: 'connectStalled'});
    await phone.printerService.saveDefaultPrinter(suggestConfig(ZEBRA_PRINTER));
    const job = phone.printTicket();

    await phone.ticketService.issueTicket(buildTicketDraft());

    expect(phone.printService.ticketJobs.getValue()[phone.ticket.id]).toBe('printing');
    phone.printerHardware.updateSettings({fault: 'poweredOff'});
    await job;
  });

  it('lists only tickets that are neither printed nor voided as unprinted', async () => {
    const phone = await createPhoneWithTicket();
    await phone.printTicket();
    phone.device.network.networkType.setValue('offline');
    const voidedTicket = await phone.ticketService.issueTicket(buildTicketDraft());
    await phone.ticketService.voidTicket(voidedTicket.id, 'Wrong plate');
    const {id} = await phone.ticketService.issueTicket(buildTicketDraft());

    expect(await phone.printService.listUnprintedTickets()).toMatchObject([{id}]);
  });
});

describe('the default printer', () => {
  const PASS = {eventName: 'Spring Fair', timeText: 'Apr 3, 10:00 AM', code: 'CODE1'};

  it.each(['sunmi', 'handheld'])('is the built-in one on a %s with no set-up', async deviceType => {
    const {device, printService} = await createTestServices();
    device.printerHardware.updateSettings({deviceType});

    await printService.printPass(PASS);

    expect(device.printerHardware.printouts.getValue()).toMatchObject([
      {error: null, text: expect.stringContaining('Spring Fair')},
    ]);
  });

  it('is not set up on an ordinary phone', async () => {
    const {device, printService} = await createTestServices();
    device.printerHardware.updateSettings({deviceType: 'phone'});

    await expect(printService.printPass(PASS)).rejects.toMatchObject({code: 'printer.notSetUp'});
  });

  it('survives an app restart', async () => {
    const phone = await createPhoneWithTicket();
    phone.stopServices();

    const {printerService} = await startServices(phone.device);

    expect(printerService.state.getValue().config).toEqual(RECEIPT_CONFIG);
  });

  it.each([
    ['full', true],
    ['none', false],
  ])('records status support %s in a test print', async (statusSupport, answersStatus) => {
    const {printerHardware, printerService} = await createPhoneWithTicket();
    await printerService.refreshStatus();
    printerHardware.updateSettings({statusSupport});

    await printerService.printTestPage(RECEIPT_CONFIG);

    expect(printerService.state.getValue().config).toMatchObject({answersStatus});
  });

  it('is checked again every 30 s', async () => {
    const {device, printerService} = await createTestServices();
    device.printerHardware.updateSettings({fault: 'coverOpen'});

    device.clock.advanceTime(30_000);

    await waitUntil(() => expect(printerService.state.getValue().status).toBe('coverOpen'));
  });

  it('is released for other phones at sign-out', async () => {
    const {authService, device, printerService} = await createPhoneWithTicket();
    await printerService.refreshStatus();
    const disconnectDevice = jest.spyOn(device.bluetoothSerial, 'disconnectDevice');

    await authService.signOut();

    await waitUntil(() => expect(disconnectDevice).toHaveBeenCalledWith(RECEIPT_CONFIG.id));
  });

  it('is never selected for an attendant', async () => {
    const {printerService} = await createTestServices({officer: ATTENDANT});

    await printerService.refreshStatus();

    expect(printerService.state.getValue()).toEqual({config: null, status: null});
  });
});

it.each([
  ['sunmi', true],
  ['handheld', true],
  ['phone', false],
])('registers a %s with hasBuiltInPrinter %p', async (deviceType, hasBuiltInPrinter) => {
  const services = await createTestServices();
  services.device.printerHardware.updateSettings({deviceType});

  await signInDevice(services.backend, services, OFFICER);

  const devices = await services.backend.database.selectFrom('devices').selectAll().execute();
  expect(devices).toMatchObject([{hasBuiltInPrinter}]);
});
