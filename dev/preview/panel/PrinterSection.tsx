import {useEffect, useState, type ReactElement} from 'react';
import type {HardwareSettings, Printout, SimulatedFault} from '../../standIns/printer/Firmware';
import {ChoiceButtons, useObservable, type SectionProps} from './controls';
import './printerSection.css';

const CSS_PIXELS_PER_DOT = 0.65;

const FAULT_LABELS: Record<SimulatedFault, string> = {
  none: 'Ready',
  paperLow: 'Paper low (Bluetooth)',
  paperOut: 'Paper out',
  coverOpen: 'Cover open',
  overheated: 'Overheated',
  poweredOff: 'Switched off',
  paperOutMidJob: 'Runs out of paper during the next job',
  powerLossMidJob: 'Loses power during the next job',
  connectStalled: 'Never finishes connecting',
  writeRejected: 'Rejects writes',
  writeStalled: 'Never finishes a write',
  zebraPaused: 'Paused (Zebra)',
  zebraLineMode: 'Not in ZPL mode (Zebra)',
};

function Paper({printout}: {printout: Printout}): ReactElement {
  const [imageUrl, setImageUrl] = useState<string>();
  useEffect(() => {
    // The ZPL renderer is 9 MB, so it loads on first use.
    import('../../standIns/printer/renderPrintout')
      .then(({renderPrintout}) => renderPrintout(printout))
      .then(setImageUrl);
  }, [printout]);
  return (
    <figure className="paper">
      {printout.error && <figcaption>Incomplete. {printout.error}</figcaption>}
      {imageUrl && (
        <img
          alt="Printed paper"
          src={imageUrl}
          width={printout.widthDots * CSS_PIXELS_PER_DOT}
          onLoad={event => event.currentTarget.scrollIntoView({block: 'nearest'})}
        />
      )}
    </figure>
  );
}

export function PrinterSection({device: {printerHardware}}: SectionProps): ReactElement {
  const settings = useObservable(printerHardware.settings);
  const printouts = useObservable(printerHardware.printouts);
  const lastPrintout = printouts.at(-1);

  function updateSettings(changes: Partial<HardwareSettings>): void {
    printerHardware.updateSettings(changes);
    // The app checks the printer when it returns to the foreground, and otherwise every 30 s.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <section>
      <h2>Printer</h2>
      <ChoiceButtons
        labels={{sunmi: 'Sunmi handheld', handheld: 'Other handheld', phone: 'Ordinary phone'}}
        value={settings.deviceType}
        onChange={deviceType => updateSettings({deviceType})}
      />
      <p>
        A handheld prints with no set-up. A Zebra and an ESC/POS printer are always paired; choose
        one under More, Printer Setup.
      </p>
      <div className="row">
        <select
          aria-label="Printer state"
          value={settings.fault}
          onChange={event => updateSettings({fault: event.target.value as SimulatedFault})}>
          {Object.entries(FAULT_LABELS).map(([fault, label]) => (
            <option key={fault} value={fault}>
              {label}
            </option>
          ))}
        </select>
        <label>
          <input
            type="checkbox"
            checked={settings.isBluetoothEnabled}
            onChange={event => updateSettings({isBluetoothEnabled: event.target.checked})}
          />{' '}
          Bluetooth on
        </label>
      </div>
      <ChoiceButtons
        labels={{full: 'Confirms jobs', realTimeOnly: 'Status only', none: 'Never answers'}}
        value={settings.statusSupport}
        onChange={statusSupport => updateSettings({statusSupport})}
      />
      {lastPrintout && <Paper key={printouts.length} printout={lastPrintout} />}
    </section>
  );
}
