import type { ReactElement } from 'react';
import { AppText } from '@/components/primitives/AppText';
import { createClockDisplay } from '@/domain/time/clockDisplay';
import { toUtcIso } from '@/domain/time/instant';
import { useDeviceTimeZone } from '@/hooks/time/useDeviceTimeZone';
import { useNowMin } from '@/hooks/time/useNowMin';

/** The device's time, then UTC. */
export function HeaderClock(): ReactElement {
  const nowUtc = toUtcIso(useNowMin());
  const clock = createClockDisplay(useDeviceTimeZone(), nowUtc, 'utc');
  const times = [clock.otherClock?.formatDigits(nowUtc), clock.formatZonedTime(nowUtc)];
  return (
    <AppText variant="labelMedium" color="onAppBar" maxFontSizeMultiplier={1.3} className="px-3">
      {times.filter(Boolean).join(' · ')}
    </AppText>
  );
}
