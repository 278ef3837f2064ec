import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MS_PER_MINUTE } from '@/constants/time';
import { type EpochMin } from '@/domain/time/instant';
import { useAdapters } from '@/hooks/appContext';
import { getNowMin } from '@/services/clock';

/**
 * Returns the current minute, and re-renders the caller when it changes or the app returns to the
 * foreground. Call it in the smallest component that shows the time.
 */
export function useNowMin(): EpochMin {
  const { clock } = useAdapters();
  const [nowMin, setNowMin] = useState(() => getNowMin(clock));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleUpdate(): void {
      timer = setTimeout(updateNowMin, MS_PER_MINUTE - (clock.getNowMs() % MS_PER_MINUTE));
    }
    function updateNowMin(): void {
      clearTimeout(timer);
      setNowMin(getNowMin(clock));
      scheduleUpdate();
    }
    scheduleUpdate();
    const subscription = AppState.addEventListener('change', updateNowMin);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock]);

  return nowMin;
}
