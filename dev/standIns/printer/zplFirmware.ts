import {Buffer} from 'buffer';
import {isOffline, type Firmware, type Mechanism, type SimulatedFault} from './Firmware';

const ERROR_FLAGS: Partial<Record<SimulatedFault, number>> = {
  paperOut: 0x1,
  coverOpen: 0x4,
  overheated: 0x10,
};

/** The commands that a format may hold, without their caret. */
const COMMAND_PATTERNS = [
  /^(CI28|JZN|MN[NM]|FH|FR|FS)$/,
  /^(A0N,|BQN,|BY|FO|GB|LH|PW)\d+(,\d+)*$/,
  /^LL\d+(,Y)?$/,
  /^FB\d+,1,0,C$/,
  /^FD[ -}]*$/,
];

function frameReply(text: string): string {
  return `\x02${text}\x03\r\n`;
}

function formatFlags(flags: number): string {
  return `${flags ? 1 : 0} 00000000 ${flags.toString(16).padStart(8, '0')}`;
}

function validateFormat(source: string): void {
  const [prefix, firstCommand, ...commands] = source.replaceAll('\n', '').split('^');
  if (prefix || firstCommand !== 'XA') {
    throw new Error(`A format must start with ^XA, received "${source.slice(0, 20)}"`);
  }
  for (const command of commands.slice(0, -1)) {
    if (!COMMAND_PATTERNS.some(pattern => pattern.test(command))) {
      throw new Error(`Unknown ZPL command "^${command}"`);
    }
  }
}

/** Text fields at the same y coordinate form one line. */
function decodeText(source: string): string {
  const linesByY = new Map<string, string[]>();
  for (const [, y = '', data = ''] of source.matchAll(/\^FO\d+,(\d+)\^A0.*?\^FD(.*?)\^FS/g)) {
    const bytes = data.replace(/_(\w\w)/g, (_escape, hex) =>
      String.fromCharCode(parseInt(hex, 16)),
    );
    linesByY.set(y, [...(linesByY.get(y) ?? []), Buffer.from(bytes, 'latin1').toString('utf8')]);
  }
  return [...linesByY.values()].map(fields => fields.join(' ')).join('\n');
}

export function createZplFirmware(mechanism: Mechanism): Firmware {
  const {widthDots} = mechanism;
  let input = '';

  function ejectPaper(source: string, error: string | null): void {
    mechanism.ejectPaper({language: 'zpl', source, widthDots, text: decodeText(source), error});
  }

  function getHostStatus(fault: SimulatedFault): string {
    const pauseFlag = fault === 'zebraPaused' ? 1 : 0;
    const partialFormatFlag = input || mechanism.hasBufferedData() ? 1 : 0;
    return [
      `030,0,${pauseFlag},1218,000,0,0,${partialFormatFlag},000,0,0,0`,
      '000,0,0,0,0,2,4,0,00000000,1,000',
      '1234,0',
    ]
      .map(frameReply)
      .join('');
  }

  function getErrorStatus(fault: SimulatedFault): string {
    const errors = formatFlags(ERROR_FLAGS[fault] ?? 0);
    const warnings = formatFlags(fault === 'paperLow' ? 0x8 : 0);
    return frameReply(
      `\r\n  PRINTER STATUS\r\n   ERRORS:         ${errors}\r\n   WARNINGS:       ${warnings}\r\n`,
    );
  }

  return {
    executeRealTimeCommand(data) {
      const {fault} = mechanism.getSettings();
      switch (data) {
        case '! U1 getvar "device.languages"\r\n':
          mechanism.sendReply(fault === 'zebraLineMode' ? '"line_print"' : '"hybrid_xml_zpl"');
          return true;
        case '~HQES':
          mechanism.sendReply(getErrorStatus(fault));
          return true;
        case '~HS':
          mechanism.sendReply(isOffline(fault) ? '' : getHostStatus(fault));
          return true;
        case '~JX':
          input = '';
          return true;
        default:
          return false;
      }
    },
    executeData(data) {
      // A Zebra ignores data outside a format.
      if (!input && !data.includes('^')) {
        return;
      }
      const sources = (input + data).split('^XZ');
      input = sources.pop() ?? '';
      for (const source of sources) {
        validateFormat(`${source}^XZ`);
        ejectPaper(`${source}^XZ`, null);
      }
    },
    isJobOpen: () => input !== '',
    abortJob(error) {
      ejectPaper(`${input.slice(0, input.lastIndexOf('\n'))}^XZ`, error);
      input = '';
    },
  };
}
