import {createBlankFrame} from '../../../dev/standIns/plateReader';
import {createPlateReader} from './createPlateReader';

const FRAME = createBlankFrame({width: 320, height: 160});
const EMPTY_MODEL = {runModel: async () => ({data: new Float32Array(), dims: []})};

it('loads each of the two models once for concurrent reads', async () => {
  const loadModel = jest.fn().mockResolvedValue(EMPTY_MODEL);
  const {readPlate} = createPlateReader({loadModel});

  await Promise.all([readPlate(FRAME), readPlate(FRAME)]);

  expect(loadModel).toHaveBeenCalledTimes(2);
});

it('loads a model again after a failure', async () => {
  const loadModel = jest
    .fn()
    .mockRejectedValueOnce(new Error('ENOSPC'))
    .mockResolvedValue(EMPTY_MODEL);
  const {readPlate} = createPlateReader({loadModel});
  await expect(readPlate(FRAME)).rejects.toThrow('ENOSPC');

  await expect(readPlate(FRAME)).resolves.toEqual([]);
});
