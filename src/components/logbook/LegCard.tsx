import type { ReactElement } from 'react';
import { Banner } from '@/components/primitives/Banner';
import { ResultCard, ResultHeadline, ResultStats } from '@/components/results/ResultCard';
import { FLIGHT_STRINGS } from '@/constants/strings/flight';
import { LEG_LOG_STRINGS as STRINGS } from '@/constants/strings/legLog';
import { describeExcessiveDuration } from '@/domain/flight/excessiveDuration';
import { getLegTimes, hasKnownAirports } from '@/domain/logbook/legTimes';
import { formatShortDay } from '@/domain/time/calendarDay';
import { formatDuration } from '@/domain/time/typedTime';
import type { LegForm } from '@/hooks/logbook/useLegForm';
import { useSettings } from '@/hooks/settings/useSettings';
import { useTodayEpochDay } from '@/hooks/time/useNowMin';
import { LegRoute } from './LegRoute';

/** The figures of the leg being edited. */
export function LegCard({ form }: { form: LegForm }): ReactElement {
  const { storedLeg, editedLeg, hasPilotFields } = form;
  const { offBlock } = form.times;
  const settings = useSettings();
  const todayEpochDay = useTodayEpochDay(offBlock.timeZone);
  const times = editedLeg && getLegTimes(editedLeg, settings);
  const origin = hasKnownAirports(storedLeg) ? storedLeg.origin : undefined;
  const warning = times && describeExcessiveDuration(times.blockMin, origin, storedLeg.destination);
  const airStat = { label: STRINGS.air, value: formatFigure(times?.airMin) };
  const lightStats = [
    { label: FLIGHT_STRINGS.day, value: formatFigure(times && times.blockMin - times.nightMin) },
    { label: FLIGHT_STRINGS.night, value: formatFigure(times?.nightMin) },
  ];

  return (
    <ResultCard
      label={<LegRoute leg={storedLeg} color="onResultCard" />}
      aside={formatShortDay(offBlock.epochDay, todayEpochDay)}
    >
      <ResultHeadline value={formatFigure(times?.blockMin)} caption={STRINGS.blockCaption} />
      <ResultStats stats={hasPilotFields ? [airStat, ...lightStats] : [airStat]} />
      {warning && <Banner tone="warning" message={warning} />}
    </ResultCard>
  );
}

function formatFigure(minutes: number | null | undefined): string {
  return minutes === null || minutes === undefined ? STRINGS.noFigure : formatDuration(minutes);
}
