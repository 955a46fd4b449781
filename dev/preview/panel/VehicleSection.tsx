import type {ReactElement} from 'react';
import {drawPlateScene, type PlateScene} from '../../plates/drawPlateScene';
import {SAMPLE_PLATES} from '../../plates/samplePlates';
import {
  CALIFORNIA_REGISTRATION,
  DRIVER_LICENCE,
  NEW_YORK_REGISTRATION,
  VIN_LABEL,
} from '../../seed/sampleRegistrations';
import {createContext} from '../canvasFrame';
import type {SectionProps} from './controls';

const SAMPLE_BARCODES = {
  'California registration': CALIFORNIA_REGISTRATION,
  'New York registration': NEW_YORK_REGISTRATION,
  'VIN label': VIN_LABEL,
  'Driver licence': DRIVER_LICENCE,
};

async function renderScene(scene: PlateScene): Promise<Blob> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(drawPlateScene(scene))}`;
  await image.decode();
  const context = createContext(image);
  context.drawImage(image, 0, 0);
  return context.canvas.convertToBlob();
}

export function VehicleSection({device: {cameraScene}}: SectionProps): ReactElement {
  return (
    <section>
      <h2>Plates and registrations</h2>
      <p>Each button puts a sample in front of the camera.</p>
      <div className="row">
        {Object.entries(SAMPLE_PLATES).map(([label, scene]) => (
          <button key={label} onClick={async () => cameraScene.showImage(await renderScene(scene))}>
            {label}
          </button>
        ))}
      </div>
      <div className="row">
        {Object.entries(SAMPLE_BARCODES).map(([label, barcode]) => (
          <button key={label} onClick={() => cameraScene.showBarcode(barcode)}>
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}
