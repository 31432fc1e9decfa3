export interface Store<State> {
  getState: () => State;
  updateState: (changes: Partial<State>) => void;
  subscribe: (listener: () => void) => () => void;
}

/** Creates an in-memory store with the interface that `useSyncExternalStore` expects. */
export function createStore<State>(initialState: State): Store<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    updateState: (changes) => {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
