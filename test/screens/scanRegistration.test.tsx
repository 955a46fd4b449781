import {act, screen, waitFor} from '@testing-library/react-native';
import {
  CALIFORNIA_REGISTRATION,
  DRIVER_LICENCE,
  NEW_YORK_REGISTRATION,
  VIN_LABEL,
} from '../../dev/seed/sampleRegistrations';
import {renderApp} from '../support/renderApp';
import {checkPlate, fillField, fillTicketForm, pressButton} from '../support/screenActions';

async function openTicketForm() {
  const app = await renderApp();
  await checkPlate('3RTB516');
  await pressButton('Issue Ticket');
  return app;
}

async function scanBarcodes({barcodeFeed}, ...barcodes) {
  await pressButton('Scan Registration');
  await waitFor(() => expect(barcodeFeed.getActiveCamera()?.isFullResolution).toBe(true));
  await act(async () => barcodeFeed.emitFrame(barcodes));
}

it('names the fields that a registration filled', async () => {
  const {device} = await openTicketForm();

  await scanBarcodes(device, CALIFORNIA_REGISTRATION);

  expect(
    await screen.findByText(
      'Plate · State · Make · Colour · VIN · Registration expiry · Body type',
    ),
  ).toBeOnTheScreen();
});

it('issues the ticket with the scanned details when the officer chooses the scanned plate', async () => {
  const {backend, device} = await openTicketForm();
  await scanBarcodes(device, NEW_YORK_REGISTRATION);

  await pressButton('Use ABC1234 NY');
  await fillTicketForm();
  await pressButton('Save');

  await waitFor(async () =>
    expect(await backend.database.selectFrom('tickets').selectAll().execute()).toMatchObject([
      {
        plate: 'ABC1234',
        state: 'NY',
        make: 'Honda',
        colour: 'Blue',
        vin: '1HGCM82633A004352',
        registrationExpiry: 'Apr 4, 2027',
        bodyType: '4-door sedan',
        plateType: 'Passenger',
      },
    ]),
  );
});

it('fills only the other details when the officer keeps the typed plate', async () => {
  const {device} = await openTicketForm();
  await scanBarcodes(device, NEW_YORK_REGISTRATION);

  await pressButton('Keep 3RTB516 CA');

  expect(await screen.findByDisplayValue('Honda')).toBeOnTheScreen();
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('3RTB516');
});

it('keeps a typed field that the barcode does not hold', async () => {
  const {device} = await openTicketForm();
  await fillField('Make', 'Acura');

  await scanBarcodes(device, VIN_LABEL);

  await screen.findByText('1 field filled from the scan');
  expect(screen.getByLabelText('Make')).toHaveDisplayValue('Acura');
});

it('prefers a registration to a VIN label in the same frame', async () => {
  const {device} = await openTicketForm();

  await scanBarcodes(device, VIN_LABEL, CALIFORNIA_REGISTRATION);

  expect(await screen.findByDisplayValue('Toyota')).toBeOnTheScreen();
});

it('says that a driver licence is not a registration', async () => {
  const {device} = await openTicketForm();

  await scanBarcodes(device, DRIVER_LICENCE);

  expect(await screen.findByText('That barcode is not a registration')).toBeOnTheScreen();
});
