import {LONGEST_TICKET, USUAL_TICKET} from '../../../dev/seed/printableTickets';
import {createAdjustableClock} from '../../../dev/standIns/clock';
import {createPermissionsStandIn} from '../../../dev/standIns/permissions';
import {RECEIPT_PRINTER, ZEBRA_PRINTER} from '../../../dev/standIns/printer/bluetoothSerial';
import {createPrinterStandIns} from '../../../dev/standIns/printer/createPrinterStandIns';
import {composeTicket} from './paper/composeTicket';
import {DEFAULT_PRINT_FORMAT} from './printerConfig';
import {createTicketPrinter} from './ticketPrinter';
import {suggestConfig} from './transports/suggestConfig';

const ESC_POS = suggestConfig(RECEIPT_PRINTER);
const ZEBRA = suggestConfig(ZEBRA_PRINTER);
const SUNMI = {...DEFAULT_PRINT_FORMAT, transport: 'sunmi', id: 'sunmi', name: 'Sunmi'};
const COMPLETE = {error: null};
const INCOMPLETE = {error: expect.any(String)};

let device;
let ticketPrinter;

beforeEach(() => {
  jest.useFakeTimers();
  const clock = createAdjustableClock(new Date());
  const permissions = createPermissionsStandIn();
  device = {clock, permissions, ...createPrinterStandIns(clock, permissions)};
  ticketPrinter = createTicketPrinter(device);
});

afterEach(() => {
  jest.useRealTimers();
});

function updateHardware(changes) {
  device.printerHardware.updateSettings(changes);
}

function getPrintouts() {
  return device.printerHardware.printouts.getValue();
}

async function runTimersFor(promise) {
  await jest.runAllTimersAsync();
  return promise;
}

/** Resolves to the final status or to the fault. */
function startJob(config, ticket = USUAL_TICKET) {
  return ticketPrinter.printTicket(config, composeTicket(ticket, 'en')).catch(error => error.fault);
}

function runJob(config, ticket) {
  return runTimersFor(startJob(config, ticket));
}

describe.each([ESC_POS, ZEBRA, SUNMI])('$name', config => {
  it('prints a ticket', async () => {
    expect(await runJob(config)).toBe('ready');
    expect(getPrintouts()).toMatchObject([{...COMPLETE, text: expect.stringContaining('XYZ789')}]);
  });

  it('prints the longest ticket without overflowing the buffer', async () => {
    await runJob({...config, isRasterQr: true}, LONGEST_TICKET);

    expect(getPrintouts()).toMatchObject([COMPLETE]);
  });

  it('prints two simultaneous jobs one after the other', async () => {
    startJob(config, {...USUAL_TICKET, plate: 'FIRST'});
    await runJob(config, {...USUAL_TICKET, plate: 'SECOND'});

    expect(getPrintouts()).toMatchObject([
      {...COMPLETE, text: expect.stringContaining('FIRST')},
      {...COMPLETE, text: expect.stringContaining('SECOND')},
    ]);
  });

  it.each(['paperOut', 'coverOpen', 'overheated'])('reports %s as its status', async fault => {
    updateHardware({fault});

    expect(await runTimersFor(ticketPrinter.getStatus(config))).toBe(fault);
  });

  it('fails when paper is out before the job', async () => {
    updateHardware({fault: 'paperOut'});

    expect(await runJob(config)).toBe('paperOut');
  });

  it('fails when paper runs out during the job', async () => {
    updateHardware({fault: 'paperOutMidJob'});

    expect(await runJob(config)).toBe('paperOut');
  });

  it('is unreachable while switched off', async () => {
    updateHardware({fault: 'poweredOff'});

    expect(await runJob(config)).toBe('unreachable');
  });

  it('times out on a connect that never settles', async () => {
    updateHardware({fault: 'connectStalled'});

    expect(await runJob(config)).toBe('unreachable');
  });

  it.each(['writeRejected', 'writeStalled', 'powerLossMidJob'])('fails on %s', async fault => {
    updateHardware({fault});

    expect(await runJob(config)).toMatch(/^(unreachable|interrupted)$/);
  });

  it.each(['connectStalled', 'writeStalled', 'paperOutMidJob', 'powerLossMidJob'])(
    'prints again once %s has cleared',
    async fault => {
      updateHardware({fault});
      await runJob(config);
      updateHardware({fault: 'none'});

      expect(await runJob(config)).toBe('ready');
      expect(getPrintouts().at(-1)).toMatchObject(COMPLETE);
    },
  );
});

describe.each([ESC_POS, ZEBRA])('$name over Bluetooth', config => {
  /** Calls `callback` after the write of the chunk that holds `text`. */
  function interceptChunk(text, callback) {
    const {writeBytes} = device.bluetoothSerial;
    device.bluetoothSerial.writeBytes = async (address, bytes) => {
      await writeBytes(address, bytes);
      if (Buffer.from(bytes).includes(text)) {
        await callback();
      }
    };
  }

  const lastCommand = config.language === 'zpl' ? '^XZ' : '\x1dV\x01';

  it('prints and reports low paper', async () => {
    updateHardware({fault: 'paperLow'});

    expect(await runJob(config)).toBe('paperLow');
  });

  it('reuses a connection on which the printer answers', async () => {
    const connectDevice = jest.spyOn(device.bluetoothSerial, 'connectDevice');

    await runJob(config);
    await runJob(config);

    expect(connectDevice).toHaveBeenCalledTimes(1);
  });

  it('joins a connect that outlived its timeout', async () => {
    updateHardware({fault: 'connectStalled'});
    await runJob(config);

    const job = startJob(config);
    await jest.advanceTimersByTimeAsync(1000);
    updateHardware({fault: 'none'});

    expect(await runTimersFor(job)).toBe('ready');
  });

  it('does not resend after a partial write', async () => {
    const rejectWrite = jest.fn().mockRejectedValue(new Error('WRITE_FAILED'));
    interceptChunk('Toyota', rejectWrite);

    expect(await runJob(config)).toBe('interrupted');
    expect(rejectWrite).toHaveBeenCalledTimes(1);
  });

  it('reports that Bluetooth is off', async () => {
    await runJob(config);
    updateHardware({isBluetoothEnabled: false});

    expect(await runJob(config)).toBe('bluetoothOff');
  });

  it('is unreachable when it answered in its test print and is now silent', async () => {
    updateHardware({statusSupport: 'none'});

    expect(await runJob({...config, answersStatus: true})).toBe('unreachable');
  });

  it('detects the language whatever the name suggests', async () => {
    const language = config.language === 'zpl' ? 'escpos' : 'zpl';

    const detectedLanguage = await runTimersFor(
      ticketPrinter.detectLanguage({...config, language}),
    );

    expect(detectedLanguage).toBe(config.language);
  });

  describe.each([
    ['confirms jobs', 'full', true],
    ['answers only real-time queries', 'realTimeOnly', true],
    ['never answers and had no test print', 'none', null],
    ['never answers', 'none', false],
  ])('when it %s', (_name, statusSupport, answersStatus) => {
    const testedConfig = {...config, answersStatus};

    beforeEach(() => {
      updateHardware({statusSupport});
    });

    it('keeps the socket open until the buffer has drained', async () => {
      const job = startJob(testedConfig);
      await runTimersFor(ticketPrinter.disconnectPrinter());

      expect(await job).toBe('ready');
      expect(getPrintouts()).toMatchObject([COMPLETE]);
    });

    it('fails when the socket closes before the buffer has drained', async () => {
      interceptChunk(lastCommand, () => device.bluetoothSerial.disconnectDevice(config.id));

      expect(await runJob(testedConfig)).toBe('interrupted');
      expect(getPrintouts()).toMatchObject([INCOMPLETE]);
    });

    it('replaces a stale socket after a power cycle', async () => {
      await runJob(testedConfig);
      updateHardware({fault: 'poweredOff'});
      updateHardware({fault: 'none'});

      expect(await runJob(testedConfig)).toBe('ready');
      expect(getPrintouts()).toMatchObject([COMPLETE, COMPLETE]);
    });
  });
});

it.each([
  ['zebraPaused', 'paused'],
  ['zebraLineMode', 'notInZplMode'],
])('sends no job on %s', async (fault, expectedFault) => {
  updateHardware({fault});

  expect(await runJob(ZEBRA)).toBe(expectedFault);
  expect(getPrintouts()).toEqual([]);
});

it('makes no native Bluetooth call while the permission is denied', async () => {
  device.permissions.setPermission('bluetooth', false);
  const {bluetoothSerial} = device;
  const spies = Object.keys(bluetoothSerial).map(name => jest.spyOn(bluetoothSerial, name));

  await runTimersFor(ticketPrinter.listPrinters());

  expect(await runJob(ESC_POS)).toBe('permissionDenied');
  expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
});

describe('listPrinters', () => {
  async function listBuiltInPrinters() {
    const {printers} = await runTimersFor(ticketPrinter.listPrinters());
    return printers.filter(printer => printer.isBuiltIn);
  }

  it("lists a Sunmi's printer once, through its service", async () => {
    expect(await listBuiltInPrinters()).toMatchObject([{transport: 'sunmi'}]);
  });

  it("lists another handheld's printer as built in, over Bluetooth", async () => {
    updateHardware({deviceType: 'handheld'});

    expect(await listBuiltInPrinters()).toMatchObject([{transport: 'bluetooth'}]);
  });

  it('lists no built-in printer on a Sunmi whose service reports none', async () => {
    updateHardware({deviceType: 'phone'});
    device.sunmiPrinter.getStateCode = async () => 505;

    expect(await listBuiltInPrinters()).toEqual([]);
  });
});
