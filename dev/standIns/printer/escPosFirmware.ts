import {Buffer} from 'buffer';
import CodepageEncoder from '@point-of-sale/codepage-encoder';
import chunk from 'lodash/chunk';
import {createQrMatrix} from '../../../src/services/printing/paper/qrCode';
import type {Firmware, Mechanism, PaperElement, SimulatedFault} from './Firmware';

const ESC = '\x1b';
const FS = '\x1c';
const GS = '\x1d';
const FONT_A_WIDTH_DOTS = 12;
const WINDOWS_1252_PAGE = 16;
const WINDOWS_1252 = CodepageEncoder.getCodepoints('windows1252', true);

/** The bits that each fault sets in the reply to DLE EOT n. */
const REAL_TIME_REPLIES: Record<string, Partial<Record<SimulatedFault, number>>> = {
  '\x10\x04\x02': {coverOpen: 0x04, paperOut: 0x20, overheated: 0x40},
  '\x10\x04\x03': {overheated: 0x40},
  '\x10\x04\x04': {paperLow: 0x0c, paperOut: 0x6c},
};

/** As on low-cost printers, a reset enables Chinese mode. */
const INITIAL_MODES = {
  isChinese: true,
  codePage: 0,
  scale: 1,
  isBold: false,
  isInverted: false,
  isCentered: false,
  qrModuleDots: 3,
  qrData: '',
};

interface Command {
  prefix: string;
  parameterCount: number;
  /** The number of bytes that follow the parameters. */
  getDataLength?(parameters: Buffer): number;
  execute(parameters: Buffer, data: Buffer): unknown;
}

function unpackBits(bytes: Buffer): boolean[] {
  return [...bytes].flatMap(byte => [7, 6, 5, 4, 3, 2, 1, 0].map(bit => ((byte >> bit) & 1) === 1));
}

export function createEscPosFirmware(mechanism: Mechanism): Firmware {
  const {widthDots} = mechanism;
  let modes = {...INITIAL_MODES};
  let elements: PaperElement[] = [];
  let lineText = '';
  let input = '';

  function addElement(element: PaperElement, elementWidthDots: number): void {
    if (elementWidthDots > widthDots) {
      throw new RangeError(`A line of ${elementWidthDots} dots exceeds widthDots ${widthDots}`);
    }
    elements.push(element);
  }

  function printLine(): void {
    const {scale, isBold, isInverted} = modes;
    const lineWidthDots = lineText.length * FONT_A_WIDTH_DOTS * scale;
    addElement({kind: 'text', text: lineText, scale, isBold, isInverted}, lineWidthDots);
    lineText = '';
  }

  function printBitmap(rows: boolean[][], pixelDots: number): void {
    const bitmapWidthDots = (rows[0]?.length ?? 0) * pixelDots;
    addElement({kind: 'bitmap', rows, pixelDots, isCentered: modes.isCentered}, bitmapWidthDots);
  }

  function executeQrFunction(data: Buffer): void {
    const functionName = data.toString('latin1', 0, 2);
    if (functionName === '1C') {
      modes.qrModuleDots = data.readUInt8(2);
    } else if (functionName === '1P') {
      modes.qrData = data.toString('utf8', 3);
    } else if (functionName === '1Q') {
      printBitmap(createQrMatrix(modes.qrData), modes.qrModuleDots);
    } else if (functionName !== '1A' && functionName !== '1E') {
      throw new Error(`Unknown GS ( k function "${functionName}"`);
    }
  }

  function ejectPaper(error: string | null): void {
    const lines = elements.flatMap(element => (element.kind === 'text' ? [element.text] : []));
    mechanism.ejectPaper({language: 'escpos', elements, widthDots, text: lines.join('\n'), error});
    elements = [];
  }

  function sendPaperSensorStatus(): void {
    const {fault, statusSupport} = mechanism.getSettings();
    if (statusSupport === 'full') {
      mechanism.sendReply(fault === 'paperLow' ? '\x03' : '\x00');
    }
  }

  function defineAction(prefix: string, execute: () => unknown): Command {
    return {prefix, parameterCount: 0, execute};
  }

  function defineMode(prefix: string, getModes: (value: number) => Partial<typeof modes>): Command {
    return {
      prefix,
      parameterCount: 1,
      execute: parameters => Object.assign(modes, getModes(parameters.readUInt8(0))),
    };
  }

  const commands: Command[] = [
    defineAction('\n', printLine),
    defineAction('\r\n', printLine),
    defineAction(`${ESC}@`, () => (modes = {...INITIAL_MODES})),
    defineAction(`${ESC}M\x00`, () => {}), // Font A is the only font.
    defineAction(`${FS}.`, () => (modes.isChinese = false)),
    defineAction(`${GS}\x0c`, () => ejectPaper(null)),
    defineAction(`${GS}V\x01`, () => ejectPaper(null)),
    defineAction(`${GS}r\x01`, sendPaperSensorStatus),
    defineMode(`${ESC}E`, value => ({isBold: value === 1})),
    defineMode(`${ESC}a`, value => ({isCentered: value === 1})),
    defineMode(`${ESC}t`, value => ({codePage: value})),
    defineMode(`${GS}!`, value => ({scale: (value >> 4) + 1})),
    defineMode(`${GS}B`, value => ({isInverted: value === 1})),
    {
      prefix: `${GS}(k`,
      parameterCount: 2,
      getDataLength: parameters => parameters.readUInt16LE(0),
      execute: (_parameters, data) => executeQrFunction(data),
    },
    {
      prefix: `${GS}v0\x00`,
      parameterCount: 4,
      getDataLength: parameters => parameters.readUInt16LE(0) * parameters.readUInt16LE(2),
      execute: (parameters, data) =>
        printBitmap(chunk(unpackBits(data), parameters.readUInt16LE(0) * 8), 1),
    },
  ];

  function addCharacter(byte: number): void {
    if (byte < 0x20 || byte === 0x7f) {
      const hex = Buffer.from(input.slice(0, 3), 'latin1').toString('hex');
      throw new Error(`Unknown ESC/POS command 0x${hex}`);
    }
    if (byte > 0x7f && (modes.isChinese || modes.codePage !== WINDOWS_1252_PAGE)) {
      throw new Error(`Byte 0x${byte.toString(16)} requires FS . and code page 16`);
    }
    lineText += String.fromCharCode(WINDOWS_1252[byte] ?? byte);
  }

  /** Returns the number of bytes consumed, which is 0 if the command is incomplete. */
  function executeNextCommand(): number {
    const command = commands.find(
      ({prefix}) => input.startsWith(prefix) || prefix.startsWith(input),
    );
    if (!command) {
      addCharacter(input.charCodeAt(0));
      return 1;
    }
    const dataIndex = command.prefix.length + command.parameterCount;
    if (input.length < dataIndex) {
      return 0;
    }
    const parameters = Buffer.from(input.slice(command.prefix.length, dataIndex), 'latin1');
    const endIndex = dataIndex + (command.getDataLength?.(parameters) ?? 0);
    if (input.length < endIndex) {
      return 0;
    }
    command.execute(parameters, Buffer.from(input.slice(dataIndex, endIndex), 'latin1'));
    return endIndex;
  }

  return {
    executeRealTimeCommand(data) {
      const faultBits = REAL_TIME_REPLIES[data];
      if (faultBits) {
        const {fault} = mechanism.getSettings();
        mechanism.sendReply(String.fromCharCode(0x12 | (faultBits[fault] ?? 0)));
      }
      return faultBits !== undefined;
    },
    executeData(data) {
      input += data;
      while (input) {
        const byteCount = executeNextCommand();
        if (byteCount === 0) {
          return;
        }
        input = input.slice(byteCount);
      }
    },
    isJobOpen: () => elements.length > 0,
    abortJob(error) {
      ejectPaper(error);
      input = '';
      lineText = '';
    },
  };
}
