import {DAY_MS, HOUR_MS, MINUTE_MS} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {SETTINGS} from '../../seed/town';
import {useObservable, type SectionProps} from './controls';

const STEPS_MS = {
  '+1 min': MINUTE_MS,
  '+10 min': 10 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
};

export function ClockSection({device: {control}}: SectionProps): ReactElement {
  const {serverTime} = useObservable(control.state);
  return (
    <section>
      <h2>Clock of app and server</h2>
      <p>
        {new Date(serverTime).toLocaleString('en-US', {
          timeZone: SETTINGS.timeZone,
          timeZoneName: 'short',
        })}
      </p>
      <div className="row">
        {Object.entries(STEPS_MS).map(([label, durationMs]) => (
          <button key={label} onClick={() => control.advanceClocks(durationMs)}>
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}
