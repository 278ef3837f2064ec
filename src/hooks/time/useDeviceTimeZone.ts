import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '@/hooks/appContext';

/** Returns the device's zone, read again on each return to the foreground, as after a flight. */
export function useDeviceTimeZone(): string {
  const { clock } = useAdapters();
  const [timeZone, setTimeZone] = useState(() => clock.getDeviceTimeZone());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setTimeZone(clock.getDeviceTimeZone()),
    );
    return () => subscription.remove();
  }, [clock]);
  return timeZone;
}
