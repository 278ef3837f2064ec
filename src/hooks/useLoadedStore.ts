import { useEffect } from 'react';
import { type StoreApi, useStore } from 'zustand';

/** Subscribes to a value or collection store, and loads it on first use. */
export function useLoadedStore<State extends { load(): Promise<void> }>(
  store: StoreApi<State>,
): State {
  useEffect(() => {
    void store.getState().load();
  }, [store]);
  return useStore(store);
}
