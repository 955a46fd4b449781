import {HOUR_MS} from '@curbmark/domain/time';
import {WINTER_CONCERT_ID} from '../../dev/seed/samplePasses';
import {createGate, startEntryBackend} from '../support/entry';
import {startServices} from '../support/testServices';

let backend;

beforeEach(async () => {
  backend = await startEntryBackend();
});

describe("the day's counts", () => {
  const EXPECTED_COUNTS = {admitCount: 2, alreadyUsedCount: 1, invalidCount: 1, remainingCount: 9};

  async function scanAtTwoGates() {
    await (await createGate(backend)).scanCode('WC-48213');
    const gate = await createGate(backend);
    gate.goOffline();
    for (const code of ['CODE1', 'CODE1', 'UNKNOWN']) {
      await gate.scanCode(code);
    }
    return gate;
  }

  it('add queued scans to those of other gates', async () => {
    const gate = await scanAtTwoGates();

    expect(await gate.getCounts()).toEqual(EXPECTED_COUNTS);
  });

  it('stay the same after the upload', async () => {
    const gate = await scanAtTwoGates();

    await gate.reconnectAndSync();

    expect(await gate.getCounts()).toEqual(EXPECTED_COUNTS);
  });

  it('survive a restart', async () => {
    const gate = await scanAtTwoGates();
    gate.stopServices();

    const {entryService} = await startServices(gate.device);

    expect(await entryService.getDayCounts(WINTER_CONCERT_ID)).toEqual(EXPECTED_COUNTS);
  });

  it("restart at midnight in the operator's time zone", async () => {
    const gate = await scanAtTwoGates();

    backend.clock.advanceTime(10.5 * HOUR_MS);

    expect(await gate.getCounts()).toMatchObject({admitCount: 0, remainingCount: 9});
  });
});
