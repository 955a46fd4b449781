export interface BluetoothDevice {
  address: string;
  name: string;
}

/** Bluetooth Classic serial ports. All but `openSettings` need the `bluetooth` permission. */
export interface BluetoothSerial {
  isEnabled(): Promise<boolean>;
  listPairedDevices(): Promise<BluetoothDevice[]>;
  /** Keeps a socket that is already open, even a stale one. Rejects while another call is pending. */
  connectDevice(address: string): Promise<void>;
  /** Discards unsent bytes. Rejects when no socket is open. */
  disconnectDevice(address: string): Promise<void>;
  /** Resolves when Android has queued `bytes`, which does not show that they arrived. */
  writeBytes(address: string, bytes: Uint8Array): Promise<void>;
  /** Returns the bytes received since the last call, without waiting. Rejects on a closed socket. */
  readBytes(address: string): Promise<Uint8Array>;
  openSettings(): Promise<void>;
}

/** The printer service of a Sunmi handheld. The other methods reject until it is bound. */
export interface SunmiPrinter {
  /** Also resets the printer, so it can fail although the service is now bound. */
  bindService(): Promise<void>;
  getPaperWidthDots(): Promise<number>;
  /** Returns the result of the service's `updatePrinterState`. */
  getStateCode(): Promise<number>;
  /** Takes ESC/POS. It may resolve although nothing printed. */
  writeBytes(bytes: Uint8Array): Promise<void>;
}
