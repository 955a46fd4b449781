import type {ReactElement} from 'react';
import type {Barcode} from '../../../src/capabilities/Camera';
import {
  REVOKED_CODE,
  SPRING_FAIR_CODE,
  UNKNOWN_CODE,
  USED_CODE,
  VALID_PASSES,
} from '../../seed/samplePasses';
import type {SectionProps} from './controls';

const REFUSED_CODES = {
  Used: USED_CODE,
  Revoked: REVOKED_CODE,
  'Another event': SPRING_FAIR_CODE,
  Unknown: UNKNOWN_CODE,
};

export function PassSection({device: {cameraScene}}: SectionProps): ReactElement {
  function renderButton(label: string, barcode: Barcode): ReactElement {
    return (
      <button key={label} onClick={() => cameraScene.showBarcode(barcode)}>
        {label}
      </button>
    );
  }

  return (
    <section>
      <h2>Passes for the Winter Concert</h2>
      <p>A pass stays in front of the camera. To scan it again, remove it for 2 seconds.</p>
      <div className="row">
        {VALID_PASSES.map(pass => renderButton(`${pass.value} (${pass.format})`, pass))}
      </div>
      <div className="row">
        {Object.entries(REFUSED_CODES).map(([label, value]) =>
          renderButton(label, {value, format: 'qr-code'}),
        )}
        <button onClick={cameraScene.clearScene}>Remove the pass</button>
      </div>
    </section>
  );
}
