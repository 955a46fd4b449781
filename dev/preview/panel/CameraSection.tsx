import {useState, type ReactElement} from 'react';
import type {SectionProps} from './controls';

export function CameraSection({device: {cameraScene}}: SectionProps): ReactElement {
  const [errorText, setErrorText] = useState('');

  function reportOutcome(change: Promise<void>): void {
    change.then(
      () => setErrorText(''),
      (error: unknown) => setErrorText(String(error)),
    );
  }

  return (
    <section>
      <h2>Camera</h2>
      <div className="row">
        <button onClick={() => reportOutcome(cameraScene.showWebcam())}>Use the webcam</button>
        <button onClick={cameraScene.clearScene}>Show nothing</button>
      </div>
      <label>
        Image file{' '}
        <input
          type="file"
          accept="image/png, image/jpeg"
          onChange={({target}) => {
            const file = target.files?.[0];
            if (file) {
              reportOutcome(cameraScene.showImage(file));
            }
          }}
        />
      </label>
      {errorText && <p role="alert">{errorText}</p>}
    </section>
  );
}
