import {checkPlate, pressButton, selectOption} from './screenActions';

export async function selectPositions({frontPos, rearPos}) {
  await selectOption(`Front, ${frontPos} o’clock`);
  await selectOption(`Rear, ${rearPos} o’clock`);
}

export async function openChalkScreen(plate) {
  await checkPlate(plate);
  await pressButton('Chalk');
}

export async function comparePositions(positions) {
  await selectPositions(positions);
  await pressButton('Compare');
}
