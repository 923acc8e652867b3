import type {Unsubscribe} from 'services/subscription';
import type {AppStore, RootState} from './store';

/** Calls `listener` whenever the value that `selectValue` returns changes. */
export function watchState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value, previousValue: Value) => void,
): Unsubscribe {
  let currentValue = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selectValue(store.getState());
    if (currentValue !== previousValue) {
      listener(currentValue, previousValue);
    }
  });
}
