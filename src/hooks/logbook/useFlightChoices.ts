import { useState } from 'react';
import { useStores } from '@/hooks/appContext';
import { useSettings } from '@/hooks/settings/useSettings';
import { useLoadedStore } from '@/hooks/useLoadedStore';
import type { UpdateChoices } from '@/hooks/useRememberedChoices';
import type { FlightInput } from '@/models/flight';
import type { FlightChoices } from '@/models/flightChoices';

/** Holds the choices: from `draft`, else from the last use, else the defaults in the settings. */
export function useFlightChoices(
  draft?: FlightInput,
): [FlightChoices, UpdateChoices<FlightChoices>] {
  const { defaultSpeedKt, defaultSunType } = useSettings();
  const { value: remembered, update } = useLoadedStore(useStores().flightChoices);
  const [chosen, setChosen] = useState<Partial<FlightChoices>>(draft ?? {});
  const choices: FlightChoices = {
    basis: chosen.basis ?? remembered?.basis ?? 'block',
    mode: chosen.mode ?? remembered?.mode ?? 'auto',
    speedKt:
      chosen.speedKt ??
      (remembered?.defaultSpeedKt === defaultSpeedKt ? remembered.speedKt : defaultSpeedKt),
    sunType:
      chosen.sunType ??
      (remembered?.defaultSunType === defaultSunType ? remembered.sunType : defaultSunType),
  };

  function updateChoices(changes: Partial<FlightChoices>): void {
    const nextChoices = { ...choices, ...changes };
    setChosen(nextChoices);
    if (!draft) void update(() => ({ ...nextChoices, defaultSpeedKt, defaultSunType }));
  }
  return [choices, updateChoices];
}
