import {screen} from '@testing-library/react-native';
import {RECEIPT_PRINTER} from '../../dev/standIns/printer/bluetoothSerial';
import {suggestConfig} from '../../src/services/printing/transports/suggestConfig';
import {renderApp} from '../support/renderApp';
import {issueTicket, pressButton} from '../support/screenActions';
import {waitUntil} from '../support/waitUntil';

const COMPLETE_TICKET = {
  error: null,
  text: expect.stringMatching(/ABC123 CA.*P01 Expired meter.*\$35\.00/s),
};

function renderPhoneWithPrinter() {
  return renderApp({
    async prepare({device, printerService}) {
      device.printerHardware.updateSettings({deviceType: 'phone'});
      await printerService.saveDefaultPrinter(suggestConfig(RECEIPT_PRINTER));
      await printerService.refreshStatus();
    },
  });
}

function waitForServerTicket({database}, expectedFields) {
  return waitUntil(async () =>
    expect(await database.selectFrom('tickets').selectAll().execute()).toMatchObject([
      expectedFields,
    ]),
  );
}

it('check 2: a P01 ticket for ABC123 prints, has printCount 1 and syncs by itself', async () => {
  const {backend, device} = await renderPhoneWithPrinter();

  await issueTicket('ABC123');

  expect(device.printerHardware.printouts.getValue()).toMatchObject([COMPLETE_TICKET]);
  await waitForServerTicket(backend, {plate: 'ABC123', violationCode: 'P01', printCount: 1});
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

it('check 4: with the printer off the ticket is issued, and Reprint prints it later', async () => {
  const {backend, device} = await renderPhoneWithPrinter();
  device.printerHardware.updateSettings({fault: 'poweredOff'});

  await issueTicket('ABC123');

  expect(screen.getByText('Print failed – reprint from ticket')).toBeOnTheScreen();
  await waitForServerTicket(backend, {status: 'issued', printCount: 0});

  device.printerHardware.updateSettings({fault: 'none'});
  await pressButton('Reprint');

  expect(await screen.findByText('Printed')).toBeOnTheScreen();
  expect(screen.queryByText('Print failed – reprint from ticket')).toBeNull();
  expect(device.printerHardware.printouts.getValue()).toMatchObject([COMPLETE_TICKET]);
});
