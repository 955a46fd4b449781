export type SimulatedFault =
  | 'none'
  | 'paperLow'
  | 'paperOut'
  | 'coverOpen'
  | 'overheated'
  | 'poweredOff'
  | 'paperOutMidJob'
  | 'powerLossMidJob'
  | 'connectStalled'
  | 'writeRejected'
  | 'writeStalled'
  | 'zebraPaused'
  | 'zebraLineMode';

export interface HardwareSettings {
  /** `handheld` exposes its printer only as a paired Bluetooth device. */
  deviceType: 'sunmi' | 'handheld' | 'phone';
  isBluetoothEnabled: boolean;
  /** Applies to every printer. */
  fault: SimulatedFault;
  /** Which queries Bluetooth printers answer. */
  statusSupport: 'full' | 'realTimeOnly' | 'none';
}

export type PaperElement =
  | {kind: 'text'; text: string; scale: number; isBold: boolean; isInverted: boolean}
  | {kind: 'bitmap'; rows: boolean[][]; pixelDots: number; isCentered: boolean};

export type PaperContent =
  {language: 'escpos'; elements: PaperElement[]} | {language: 'zpl'; source: string};

export type Printout = PaperContent & {
  widthDots: number;
  /** The decoded text, one printed line per line. */
  text: string;
  /** Why the job ended early; null for a complete one. */
  error: string | null;
};

/** What a firmware can see and do in its printer. */
export interface Mechanism {
  widthDots: number;
  getSettings(): HardwareSettings;
  hasBufferedData(): boolean;
  sendReply(reply: string): void;
  ejectPaper(printout: Printout): void;
}

/** Data and replies are strings with one character per byte. */
export interface Firmware {
  /** Returns false if `data` is not a real-time command, and so belongs in the buffer. */
  executeRealTimeCommand(data: string): boolean;
  /** Throws on anything that the printer language does not define. */
  executeData(data: string): void;
  isJobOpen(): boolean;
  /** Ejects what has printed so far, with `error`. */
  abortJob(error: string): void;
}

export function isOffline(fault: SimulatedFault): boolean {
  return ['paperOut', 'coverOpen', 'overheated', 'poweredOff'].includes(fault);
}
