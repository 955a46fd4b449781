import type {KeepAwake} from '../../src/capabilities/KeepAwake';
import {createObservable} from '../../src/services/observableValue';

export interface KeepAwakeStandIn extends KeepAwake {
  isEnabled(): boolean;
}

export function createKeepAwakeStandIn(): KeepAwakeStandIn {
  const {getValue, setValue} = createObservable(false);
  return {isEnabled: getValue, setKeepAwake: setValue};
}
