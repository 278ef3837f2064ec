import { getAircraft, listDistinctAircraft } from '@/domain/logbook/aircraft';
import { useStores } from '@/hooks/appContext';
import { useLoadedStore } from '@/hooks/useLoadedStore';
import type { LegLog } from '@/models/legLog';
import type { RememberedAircraft } from '@/models/logbook';

export interface AircraftMemory {
  /** Latest first. */
  aircraft: RememberedAircraft[];
  isLoading: boolean;
  /** Moves the aircraft of `log`, if it names one, to the front. */
  rememberAircraft(log: LegLog | undefined): void;
}

export function useRememberedAircraft(): AircraftMemory {
  const { value, status, update } = useLoadedStore(useStores().rememberedAircraft);
  return {
    aircraft: value,
    isLoading: status === 'loading',
    rememberAircraft(log) {
      const aircraft = getAircraft(log);
      if (aircraft) void update((current) => listDistinctAircraft([aircraft, ...current]));
    },
  };
}
