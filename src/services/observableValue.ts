export interface ReadonlyObservable<Value> {
  getValue(): Value;
  /** Returns a function that removes `listener`. */
  addListener(listener: (value: Value) => void): () => void;
}

export interface Observable<Value> extends ReadonlyObservable<Value> {
  setValue(value: Value): void;
}

export interface Emitter<Event> {
  emitEvent(event: Event): void;
  /** Returns a function that removes `listener`. */
  addListener(listener: (event: Event) => void): () => void;
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emitEvent: event => listeners.forEach(listener => listener(event)),
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const {emitEvent, addListener} = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    addListener,
    getValue: () => currentValue,
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        emitEvent(value);
      }
    },
  };
}
