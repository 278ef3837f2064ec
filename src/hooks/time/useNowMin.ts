import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { MS_PER_MINUTE } from '@/constants/time';
import { type EpochMin } from '@/domain/time/instant';
import { toLocalTime } from '@/domain/time/zone';
import { useAdapters } from '@/hooks/appContext';
import { type Clock, getNowMin } from '@/services/clock';

/**
 * Returns the current minute, and re-renders the caller when it changes or the app returns to the
 * foreground. Call it in the smallest component that shows the time.
 */
export function useNowMin(): EpochMin {
  return useClockValue((nowMin) => nowMin);
}

/** Returns the current date in `timeZone`, and re-renders the caller only when it changes. */
export function useTodayEpochDay(timeZone: string): number {
  return useClockValue((nowMin) => toLocalTime(nowMin, timeZone).epochDay);
}

function useClockValue(selectValue: (nowMin: EpochMin) => number): number {
  const { clock } = useAdapters();
  const subscribe = useCallback(
    (onChange: () => void) => subscribeToMinutes(clock, onChange),
    [clock],
  );
  return useSyncExternalStore(subscribe, () => selectValue(getNowMin(clock)));
}

/** Calls `onChange` at each new minute and each change of app state. Returns the unsubscriber. */
function subscribeToMinutes(clock: Clock, onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleUpdate(): void {
    timer = setTimeout(notifyChange, MS_PER_MINUTE - (clock.getNowMs() % MS_PER_MINUTE));
  }
  function notifyChange(): void {
    clearTimeout(timer);
    onChange();
    scheduleUpdate();
  }
  scheduleUpdate();
  const subscription = AppState.addEventListener('change', notifyChange);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
