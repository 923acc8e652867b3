export type Listener<Value> = (value: Value) => void;
export type Unsubscribe = () => void;

interface Emitter<Value> {
  subscribe: (listener: Listener<Value>) => Unsubscribe;
  emit: (value: Value) => void;
  hasListeners: () => boolean;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<Listener<Value>>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    hasListeners: () => listeners.size > 0,
    emit(value) {
      [...listeners].forEach(listener => listener(value));
    },
  };
}
