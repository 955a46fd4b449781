import {screen, waitFor} from '@testing-library/react-native';
import {buildPermit} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {fillField, pressButton} from '../support/screenActions';
import {startTestBackend} from '../support/testBackend';

async function openCamera(plateResult, options) {
  const app = await renderApp(options);
  app.device.setPlateResult(plateResult);
  await pressButton('Camera');
  return app;
}

async function findCheckedPlate() {
  await screen.findByRole('button', {name: 'Issue Ticket'});
  return screen.getByLabelText('Plate').props.value;
}

it('checks a confident read when the officer taps it', async () => {
  await openCamera([{rawText: 'ABC123', confidence: 0.7}]);

  await pressButton(/70% sure/);

  expect(await findCheckedPlate()).toBe('ABC123');
});

it('opens a read below 0.7 in the edit field', async () => {
  await openCamera([{rawText: 'A8C123', confidence: 0.699}]);

  await pressButton('Read now');

  expect(await screen.findByLabelText('Plate number')).toHaveDisplayValue('A8C123');
});

it('opens a doubtful alternative in the edit field when the officer taps it', async () => {
  await openCamera([
    {rawText: 'ABC123', confidence: 0.8},
    {rawText: 'ABC128', confidence: 0.2},
  ]);

  await pressButton(/ABC128/);

  expect(await screen.findByLabelText('Plate number')).toHaveDisplayValue('ABC128');
});

it('uploads the raw text with the plate that the officer corrected it to', async () => {
  const {backend} = await openCamera([{rawText: 'A8C123', confidence: 0.9}]);

  await pressButton('Edit the plate');
  await fillField('Plate number', 'abc 123');
  await pressButton('Check plate');

  await waitFor(async () =>
    expect(await backend.database.selectFrom('plateReads').selectAll().execute()).toMatchObject([
      {rawText: 'A8C123', confidence: 0.9, confirmedPlate: 'ABC123'},
    ]),
  );
});

it('checks a look-alike that has a permit when the officer taps it', async () => {
  const backend = await startTestBackend();
  await backend.database
    .insertInto('permits')
    .values(buildPermit({plate: 'ABC123'}))
    .execute();
  await openCamera([{rawText: 'A8C123', confidence: 0.9}], {backend});

  await pressButton(/Look-alike/);

  expect(await findCheckedPlate()).toBe('ABC123');
});

it('finds the permit of the same plate from another state when the officer taps it', async () => {
  const backend = await startTestBackend();
  await backend.database
    .insertInto('permits')
    .values(buildPermit({state: 'NV'}))
    .execute();
  await openCamera([{rawText: 'ABC123', confidence: 0.9}], {backend});

  await pressButton(/From NV/);

  expect(await screen.findByRole('heading', {name: 'Legal'})).toBeOnTheScreen();
});

it('says so when Read now finds no plate', async () => {
  await openCamera([]);

  await pressButton('Read now');

  expect(await screen.findByText('No plate found')).toBeOnTheScreen();
});

it('checks a typed plate after the reader has failed', async () => {
  await openCamera(new Error('Onnxruntime.install returned false'));
  await screen.findByText('Plate reading is not working');

  await pressButton('Type plate');
  await fillField('Plate number', 'ABC123');
  await pressButton('Check plate');

  expect(await findCheckedPlate()).toBe('ABC123');
});
