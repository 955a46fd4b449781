import type {Clock} from '../../../capabilities/Clock';
import {isFault, type PrinterStatus} from '../printerStatus';
import {pollForResult} from '../timing';
import type {StatusProtocol} from './PrinterTransport';
import type {SerialPort} from './serialPort';

// DLE EOT n is answered on arrival, even while the printer is offline.
const OFFLINE_CAUSE = {query: '\x10\x04\x02', coverOpen: 0x04, paperOut: 0x20, error: 0x40};
const ERROR_CAUSE = {query: '\x10\x04\x03', autoRecoverable: 0x40};
const ROLL_SENSOR = {query: '\x10\x04\x04', nearEnd: 0x0c, paperOut: 0x60};

// GS r 1 is answered in buffer order, so its reply shows that all earlier data was processed.
const BUFFERED_ROLL_SENSOR = {query: '\x1dr\x01', nearEnd: 0x03, paperOut: 0x0c};

const OFFLINE_MASK = OFFLINE_CAUSE.coverOpen | OFFLINE_CAUSE.paperOut | OFFLINE_CAUSE.error;
const JOB_POLL_INTERVAL_MS = 250;

function findByte(input: string, predicate: (byte: number) => boolean): number | null {
  return [...input].map(character => character.charCodeAt(0)).find(predicate) ?? null;
}

function parseRealTimeReply(input: string): number | null {
  return findByte(input, byte => (byte & 0x93) === 0x12);
}

function parseBufferedReply(input: string): number | null {
  return findByte(input, byte => (byte & 0x90) === 0);
}

function getPaperStatus(reply: number, sensor: typeof ROLL_SENSOR): PrinterStatus {
  if (reply & sensor.paperOut) {
    return 'paperOut';
  }
  return reply & sensor.nearEnd ? 'paperLow' : 'ready';
}

export function createEscPosProtocol(port: SerialPort, clock: Clock): StatusProtocol {
  async function readStatus(): Promise<PrinterStatus | null> {
    const offlineCause = await port.sendQuery(OFFLINE_CAUSE.query, parseRealTimeReply);
    if (offlineCause === null) {
      return null;
    }
    if (offlineCause & OFFLINE_CAUSE.coverOpen) {
      return 'coverOpen';
    }
    if (offlineCause & OFFLINE_CAUSE.paperOut) {
      return 'paperOut';
    }
    if (offlineCause & OFFLINE_CAUSE.error) {
      const errorCause = (await port.sendQuery(ERROR_CAUSE.query, parseRealTimeReply)) ?? 0;
      return errorCause & ERROR_CAUSE.autoRecoverable ? 'overheated' : 'hardwareError';
    }
    const rollSensor = (await port.sendQuery(ROLL_SENSOR.query, parseRealTimeReply)) ?? 0;
    return getPaperStatus(rollSensor, ROLL_SENSOR);
  }

  /** Returns null while the job is printing. */
  async function readJobOutcome(): Promise<PrinterStatus | null> {
    const input = await port.readInput();
    const confirmation = parseBufferedReply(input);
    if (confirmation !== null) {
      return getPaperStatus(confirmation, BUFFERED_ROLL_SENSOR);
    }
    // A printer that stops in the middle of the job never reaches the buffered query.
    if ((parseRealTimeReply(input) ?? 0) & OFFLINE_MASK) {
      const status = await readStatus();
      return isFault(status) ? status : 'interrupted';
    }
    await port.writeCommand(OFFLINE_CAUSE.query);
    return null;
  }

  async function confirmJob(timeoutMs: number): Promise<PrinterStatus | null> {
    await port.writeCommand(BUFFERED_ROLL_SENSOR.query);
    return pollForResult(clock, {intervalMs: JOB_POLL_INTERVAL_MS, timeoutMs}, readJobOutcome);
  }

  return {
    readStatus,
    async prepareJob() {
      // Some printers implement only the real-time queries.
      const reply = await port.sendQuery(BUFFERED_ROLL_SENSOR.query, parseBufferedReply);
      return reply === null ? null : confirmJob;
    },
  };
}
