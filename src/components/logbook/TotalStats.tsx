import type { ReactElement } from 'react';
import { CardText, ResultStats } from '@/components/results/ResultCard';
import { LEG_LOG_STRINGS } from '@/constants/strings/legLog';
import { LOGBOOK_STRINGS as STRINGS } from '@/constants/strings/logbook';
import type { LogTotals } from '@/domain/logbook/logTotals';
import { formatDuration } from '@/domain/time/typedTime';
import { useSettings } from '@/hooks/settings/useSettings';

interface TotalStatsProps {
  totals: LogTotals;
  /** Whether `totals` includes an opening balance, which has no air time. */
  hasBalance?: boolean;
}

/** The figures under the block time of a summary card. */
export function TotalStats({ totals, hasBalance }: TotalStatsProps): ReactElement {
  const { legCount, airLegCount, airMin, nightMin, ifrMin, landingCount } = totals;
  const { crewRole } = useSettings();
  const airText = airLegCount > 0 ? formatDuration(airMin) : LEG_LOG_STRINGS.noFigure;
  const airStat = { label: LEG_LOG_STRINGS.air, value: airText };
  const pilotStats = [
    { label: LEG_LOG_STRINGS.sunNight, value: formatDuration(nightMin) },
    { label: STRINGS.ifr, value: formatDuration(ifrMin) },
    { label: STRINGS.landings, value: String(landingCount) },
  ];
  const isAirPartial = airLegCount > 0 && (hasBalance || airLegCount < legCount);
  return (
    <>
      <ResultStats stats={crewRole === 'flight' ? [airStat, ...pilotStats] : [airStat]} />
      {isAirPartial && (
        <CardText variant="bodySmall">{STRINGS.formatAirCoverage(airLegCount)}</CardText>
      )}
    </>
  );
}
