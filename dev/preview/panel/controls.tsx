import {useSyncExternalStore, type ReactElement} from 'react';
import type {ReadonlyObservable} from '../../../src/services/observableValue';
import type {PreviewDevice} from '../createPreviewDevice';

export interface SectionProps {
  device: PreviewDevice;
}

export function useObservable<Value>(observable: ReadonlyObservable<Value>): Value {
  return useSyncExternalStore(observable.addListener, observable.getValue);
}

interface ChoiceProps<Value extends string> {
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceButtons<Value extends string>({
  labels,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <div className="row">
      {(Object.keys(labels) as Value[]).map(choice => (
        <button key={choice} aria-pressed={choice === value} onClick={() => onChange(choice)}>
          {labels[choice]}
        </button>
      ))}
    </div>
  );
}
