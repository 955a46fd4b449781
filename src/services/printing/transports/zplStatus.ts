import type {Clock} from '../../../capabilities/Clock';
import {isFault, type PrinterFault, type PrinterStatus} from '../printerStatus';
import {pollForResult} from '../timing';
import type {StatusProtocol} from './PrinterTransport';
import type {SerialPort} from './serialPort';

const ETX = '\x03';
const CANCEL_PARTIAL_FORMAT = '~JX';
const JOB_POLL_INTERVAL_MS = 500;

/** Masks for the last group of ERRORS in the reply to ~HQES, in order of precedence. */
const ERROR_MASKS: [mask: number, fault: PrinterFault][] = [
  [0x4, 'coverOpen'],
  [0x1, 'paperOut'],
  [0x30, 'overheated'],
  [0x10000, 'paused'],
  [0xffffffff, 'hardwareError'],
];
const PAPER_NEAR_END_WARNING = 0x8;

interface HostStatus {
  isPaused: boolean;
  hasPendingLabel: boolean;
}

function parseErrorStatus(input: string): PrinterStatus | null {
  const [, errors, warnings] =
    /ERRORS:\s+\d \w{8} (\w{8})\s+WARNINGS:\s+\d \w{8} (\w{8})/.exec(input) ?? [];
  if (!errors || !warnings || !input.includes(ETX)) {
    return null;
  }
  const fault = ERROR_MASKS.find(([mask]) => parseInt(errors, 16) & mask)?.[1];
  return fault ?? (parseInt(warnings, 16) & PAPER_NEAR_END_WARNING ? 'paperLow' : 'ready');
}

/** The reply to ~HS is three comma-separated strings, each ending in ETX. */
function parseHostStatus(input: string): HostStatus | null {
  const [first, second, , remainder] = input.split(ETX).map(text => text.split(',').map(Number));
  if (!first || !second || !remainder) {
    return null;
  }
  const {2: pauseFlag, 4: bufferedFormatCount, 7: partialFormatFlag} = first;
  const {8: remainingLabelCount} = second;
  return {
    isPaused: pauseFlag === 1,
    hasPendingLabel: Boolean(bufferedFormatCount || partialFormatFlag || remainingLabelCount),
  };
}

/** A Zebra answers this query in every language mode. Any other printer yields null. */
export function readZebraLanguages(port: SerialPort): Promise<string | null> {
  return port.sendQuery(
    '! U1 getvar "device.languages"\r\n',
    input => /"(\w+)"/.exec(input)?.[1] ?? null,
  );
}

export function createZplProtocol(port: SerialPort, clock: Clock): StatusProtocol {
  async function readState(): Promise<{status: PrinterStatus | null; host: HostStatus | null}> {
    // ~HQES comes first, because ~HS gets no answer while media is out or the head is open.
    const status = await port.sendQuery('~HQES', parseErrorStatus);
    if (status === null || isFault(status)) {
      return {status, host: null};
    }
    const host = await port.sendQuery('~HS', parseHostStatus);
    return {status: host?.isPaused ? 'paused' : status, host};
  }

  /** Returns null while the job is printing. */
  async function readJobOutcome(): Promise<PrinterStatus | null> {
    const {status, host} = await readState();
    if (isFault(status)) {
      return status;
    }
    if (!host) {
      return 'interrupted';
    }
    return host.hasPendingLabel ? null : status;
  }

  return {
    readStatus: async () => (await readState()).status,
    async prepareJob() {
      // An interrupted job leaves an open format, which would merge with the next one.
      await port.writeCommand(CANCEL_PARTIAL_FORMAT);
      return timeoutMs =>
        pollForResult(clock, {intervalMs: JOB_POLL_INTERVAL_MS, timeoutMs}, readJobOutcome);
    },
  };
}
