import {Buffer} from 'buffer';
import type {DeviceCapabilities} from '../../../capabilities/DeviceCapabilities';
import {applyNativeCallTimeout, pollForResult, waitForDuration} from '../timing';

// 5 KB/s. Many low-cost printers have a small buffer and no flow control.
const CHUNK_BYTE_COUNT = 256;
const CHUNK_INTERVAL_MS = 50;

const REPLY_POLLING = {intervalMs: 25, timeoutMs: 2000};

/** Lets the printer release its only serial channel before the next connection. */
const CLOSE_DELAY_MS = 300;

/** Commands and replies are strings with one character per byte. */
export interface SerialPort {
  writeBytes(bytes: Uint8Array): Promise<void>;
  writeCommand(command: string): Promise<void>;
  /** Returns the input received since the last read. */
  readInput(): Promise<string>;
  /** `parseReply` returns null until the reply is complete. Resolves to null on timeout. */
  sendQuery<Reply>(
    command: string,
    parseReply: (input: string) => Reply | null,
  ): Promise<Reply | null>;
  closePort(): Promise<void>;
}

export function createSerialPort(
  {bluetoothSerial, clock}: Pick<DeviceCapabilities, 'bluetoothSerial' | 'clock'>,
  address: string,
): SerialPort {
  async function writeBytes(bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
      if (offset > 0) {
        await waitForDuration(clock, CHUNK_INTERVAL_MS);
      }
      const chunk = bytes.slice(offset, offset + CHUNK_BYTE_COUNT);
      await applyNativeCallTimeout(clock, bluetoothSerial.writeBytes(address, chunk));
    }
  }

  function writeCommand(command: string): Promise<void> {
    return writeBytes(Uint8Array.from(Buffer.from(command, 'latin1')));
  }

  async function readInput(): Promise<string> {
    const bytes = await applyNativeCallTimeout(clock, bluetoothSerial.readBytes(address));
    return Buffer.from(bytes).toString('latin1');
  }

  return {
    writeBytes,
    writeCommand,
    readInput,
    async sendQuery(command, parseReply) {
      // Discards late replies to earlier queries.
      await readInput();
      await writeCommand(command);
      let input = '';
      return pollForResult(clock, REPLY_POLLING, async () => {
        input += await readInput();
        return parseReply(input);
      });
    },
    closePort: () =>
      applyNativeCallTimeout(clock, bluetoothSerial.disconnectDevice(address)).then(
        () => waitForDuration(clock, CLOSE_DELAY_MS),
        // The socket was already closed.
        () => {},
      ),
  };
}
