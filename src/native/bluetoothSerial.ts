import {Buffer} from 'buffer';
import {Linking} from 'react-native';
import BluetoothClassic from 'react-native-bluetooth-classic';
import type {BluetoothSerial} from '../capabilities/Printing';

export const bluetoothSerial: BluetoothSerial = {
  isEnabled: () => BluetoothClassic.isBluetoothEnabled(),
  async listPairedDevices() {
    const devices = await BluetoothClassic.getBondedDevices();
    return devices.map(({address, name}) => ({address, name}));
  },
  async connectDevice(address) {
    await BluetoothClassic.connectToDevice(address, {connectionType: 'binary'});
  },
  async disconnectDevice(address) {
    await BluetoothClassic.disconnectFromDevice(address);
  },
  async writeBytes(address, bytes) {
    await BluetoothClassic.writeToDevice(address, Buffer.from(bytes));
  },
  async readBytes(address) {
    return Uint8Array.from(Buffer.from(await BluetoothClassic.readFromDevice(address), 'base64'));
  },
  openSettings: () => Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS'),
};
