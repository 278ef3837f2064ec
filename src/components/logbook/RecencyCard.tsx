import type { ReactElement } from 'react';
import { Banner, type Tone } from '@/components/primitives/Banner';
import { CardText, ResultCard } from '@/components/results/ResultCard';
import { RECENCY_STRINGS as STRINGS } from '@/constants/strings/logbook';
import { type Recency, RECENCY_DAY_COUNT, type RecencyStatus } from '@/domain/logbook/recency';
import { formatShortDay } from '@/domain/time/calendarDay';

/** A recency that lapses within this many days takes the warning colour. */
const WARNING_DAY_COUNT = 15;

interface RecencyCardProps {
  recency: Recency;
  todayEpochDay: number;
}

export function RecencyCard({ recency, todayEpochDay }: RecencyCardProps): ReactElement {
  const { rating, aircraftTypes, day, night } = recency;
  const dayVerdict = day.isCurrent ? STRINGS.verdicts.dayOnly : STRINGS.verdicts.neither;
  return (
    <ResultCard
      label={rating}
      aside={
        aircraftTypes.filter((aircraftType) => aircraftType !== rating).join(', ') || undefined
      }
    >
      <CardText variant="headlineLarge">
        {night.isCurrent ? STRINGS.verdicts.both : dayVerdict}
      </CardText>
      {(['day', 'night'] as const).map((period) => {
        const status = recency[period];
        const validity = describeValidity(STRINGS.periods[period], status, todayEpochDay);
        const counts = STRINGS.formatCounts(
          status.takeoffCount,
          status.landingCount,
          RECENCY_DAY_COUNT,
        );
        return (
          <Banner
            key={period}
            tone={getTone(status, todayEpochDay)}
            message={`${validity}\n${counts}`}
          />
        );
      })}
    </ResultCard>
  );
}

function describeValidity(period: string, status: RecencyStatus, todayEpochDay: number): string {
  const { isCurrent, lastEpochDay } = status;
  if (lastEpochDay === null) return STRINGS.formatMissing(period);
  if (lastEpochDay === todayEpochDay) return STRINGS.formatLastDay(period);
  const date = formatShortDay(lastEpochDay, todayEpochDay);
  return isCurrent ? STRINGS.formatCurrent(period, date) : STRINGS.formatLapsed(period, date);
}

function getTone({ isCurrent, lastEpochDay }: RecencyStatus, todayEpochDay: number): Tone {
  if (!isCurrent || lastEpochDay === null) return 'error';
  return lastEpochDay - todayEpochDay < WARNING_DAY_COUNT ? 'warning' : 'success';
}
