import type {AppStore, RootState} from '../store/store';

/** Calls back whenever the selected part of the state changes. */
export function watch<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  onChange: (value: Value, before: Value) => void,
): () => void {
  let current = select(store.getState());
  return store.subscribe(() => {
    const before = current;
    current = select(store.getState());
    if (current !== before) {
      onChange(current, before);
    }
  });
}
