import type {ReactElement} from 'react';
import {AppText} from './AppText';

/** A plate with its state, for the title of a ListRow. */
export function PlateText({plate, state}: {plate: string; state: string | null}): ReactElement {
  return (
    <AppText variant="mono">
      {plate}{' '}
      <AppText variant="monoSmall" color="textMuted">
        {state}
      </AppText>
    </AppText>
  );
}
