import type {Clock} from '../../../src/capabilities/Clock';
import type {Observable} from '../../../src/services/observableValue';
import type {PrinterLanguage} from '../../../src/services/printing/printerConfig';
import {createEscPosFirmware} from './escPosFirmware';
import {isOffline, type HardwareSettings, type Printout, type SimulatedFault} from './Firmware';
import {createZplFirmware} from './zplFirmware';

const BUFFER_BYTE_COUNT = 1024;
const DRAIN_BYTE_COUNT = 256;
const DRAIN_INTERVAL_MS = 20;

export const FIRMWARE_FACTORIES = {escpos: createEscPosFirmware, zpl: createZplFirmware};

/** The fault that each delayed fault becomes once a job has started. */
const MID_JOB_FAULTS: Partial<Record<SimulatedFault, SimulatedFault>> = {
  paperOutMidJob: 'paperOut',
  powerLossMidJob: 'poweredOff',
};

export interface PrinterEnvironment {
  clock: Clock;
  settings: Observable<HardwareSettings>;
  ejectPaper(printout: Printout): void;
}

/** Data and replies are strings with one character per byte. */
export interface VirtualPrinter {
  /** Has no flow control: a buffer overflow aborts the job. */
  receiveData(data: string): void;
  /** Bypasses the buffer, as a printer service with its own queue does. */
  printData(data: string): void;
  takeReplies(): string;
  /** Discards buffered data and replies, and aborts an open job with `reason`. */
  discardData(reason: string): void;
}

export function createVirtualPrinter(
  {clock, settings, ejectPaper}: PrinterEnvironment,
  language: PrinterLanguage,
  widthDots: number,
): VirtualPrinter {
  let buffer = '';
  let replies = '';
  const firmware = FIRMWARE_FACTORIES[language]({
    widthDots,
    ejectPaper,
    getSettings: settings.getValue,
    hasBufferedData: () => buffer !== '',
    sendReply(reply) {
      if (settings.getValue().statusSupport !== 'none') {
        replies += reply;
      }
    },
  });

  function discardData(reason: string): void {
    buffer = '';
    replies = '';
    if (firmware.isJobOpen()) {
      firmware.abortJob(reason);
    }
  }

  function executeChunk(data: string): void {
    const midJobFault = MID_JOB_FAULTS[settings.getValue().fault];
    if (midJobFault && firmware.isJobOpen()) {
      settings.setValue({...settings.getValue(), fault: midJobFault});
    }
    if (isOffline(settings.getValue().fault)) {
      return;
    }
    try {
      firmware.executeData(data);
    } catch (error) {
      firmware.abortJob(String(error));
    }
  }

  function drainBuffer(): void {
    const data = buffer.slice(0, DRAIN_BYTE_COUNT);
    buffer = buffer.slice(DRAIN_BYTE_COUNT);
    executeChunk(data);
    if (buffer) {
      clock.startTimer(drainBuffer, DRAIN_INTERVAL_MS);
    }
  }

  settings.addListener(({fault}) => {
    if (isOffline(fault)) {
      discardData(`The printer stopped: ${fault}`);
    }
  });

  return {
    discardData,
    receiveData(data) {
      if (firmware.executeRealTimeCommand(data)) {
        return;
      }
      if (buffer.length + data.length > BUFFER_BYTE_COUNT) {
        firmware.abortJob(`The ${BUFFER_BYTE_COUNT}-byte buffer overflowed`);
        return;
      }
      if (!buffer) {
        clock.startTimer(drainBuffer, DRAIN_INTERVAL_MS);
      }
      buffer += data;
    },
    printData(data) {
      for (let offset = 0; offset < data.length; offset += DRAIN_BYTE_COUNT) {
        executeChunk(data.slice(offset, offset + DRAIN_BYTE_COUNT));
      }
    },
    takeReplies() {
      const pendingReplies = replies;
      replies = '';
      return pendingReplies;
    },
  };
}
