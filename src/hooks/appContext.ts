import { createContext, useContext } from 'react';
import type { Adapters } from '@/services/adapters';
import type { Stores } from '@/stores/createStores';

export interface AppContextValue {
  adapters: Adapters;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('AppContext has no provider above this component');
  return value;
}

export function useAdapters(): Adapters {
  return useAppContext().adapters;
}

export function useStores(): Stores {
  return useAppContext().stores;
}
