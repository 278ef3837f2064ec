import type { ReactElement, ReactNode } from 'react';
import {
  CardText,
  ResultBadge,
  ResultCard,
  type ResultStat,
  ResultStats,
} from '@/components/results/ResultCard';
import { RosterTimeline } from '@/components/roster/RosterTimeline';
import { RouteText } from '@/components/roster/RouteText';
import { MarginBadge } from '@/components/roster/StatusBadges';
import { TODAY_STRINGS as STRINGS } from '@/constants/strings/today';
import { listLegs } from '@/domain/roster/entries';
import type { ClockDisplay } from '@/domain/time/clockDisplay';
import { toUtcIso } from '@/domain/time/instant';
import type { LegState } from '@/domain/today/dayState';
import type { DeparturePlan } from '@/domain/today/planDeparture';
import { getLeg, getStartMin } from '@/domain/today/spans';
import { useFormatAirportCode } from '@/hooks/roster/useRosterChoices';
import { useLiveClock } from '@/hooks/today/useLiveClock';
import type { Leg } from '@/models/roster';
import { BindingLimit, createDurationStat, createNextReportStat, TimeHeadline } from './cardParts';
import { DepartureNotes } from './DepartureNotes';
import { InterruptionNote } from './InterruptionNote';
import { LegControls } from './LegControls';

interface Heading {
  label: string;
  badge?: ReactNode;
  headline: ReactNode;
}

/** A duty with legs to fly: the latest off-block of the next, or the latest cut-off on the last. */
export function LegCard({ state }: { state: LegState }): ReactElement {
  const { forecast, result, departure } = state;
  const currentLeg = getLeg(forecast, state.currentLeg.legIndex);
  const clock = useLiveClock((currentLeg.progress ? currentLeg.destination : currentLeg.origin).tz);
  const formatCode = useFormatAirportCode();
  const { label, badge, headline } = departure
    ? createDepartureHeading(departure, state, clock, formatCode(departure.leg.origin))
    : createArrivalHeading(currentLeg, state, clock);
  const requiredInterruption = departure?.option?.interruption;
  const bindingLimit = departure?.shortfall ? null : departure?.option?.bindingLimit;
  return (
    <ResultCard label={label} aside={badge}>
      {headline}
      {bindingLimit && <BindingLimit check={bindingLimit} />}
      {/* The timeline's cut-off is for the expected interruption, and would contradict a longer one. */}
      {!requiredInterruption && (
        <RosterTimeline
          hasNowMarker
          entry={forecast}
          duty={result}
          highlightedLeg={currentLeg}
          formatTime={clock.formatTime}
        />
      )}
      {(requiredInterruption ?? !departure?.laterOption?.interruption) && (
        <InterruptionNote state={state} required={requiredInterruption} clock={clock} />
      )}
      {departure && <DepartureNotes plan={departure} clock={clock} />}
      <ResultStats stats={createStats(currentLeg, state, clock)} />
      <LegControls state={state} clock={clock} />
    </ResultCard>
  );
}

function createDepartureHeading(
  { leg, option }: DeparturePlan,
  { forecast }: LegState,
  clock: ClockDisplay,
  originCode: string,
): Heading {
  if (!option) {
    return {
      label: STRINGS.doesNotFit,
      badge: <ResultBadge tone="error" text={STRINGS.outOfLimit} />,
      headline: <UnfitLeg leg={listLegs(forecast).at(-1) ?? leg} clock={clock} />,
    };
  }
  if (!option.bindingLimit) {
    return {
      label: STRINGS.formatExpectedDeparture(originCode),
      headline: <TimeHeadline utc={leg.startUtc} clock={clock} />,
    };
  }
  const isTooEarly = getStartMin(leg) < (option.earliestMin ?? -Infinity);
  const caption = STRINGS.formatExpectedOffBlock(clock.zoneLabel, clock.formatTime(leg.startUtc));
  return {
    label: STRINGS.formatLatestDeparture(originCode),
    badge: isTooEarly ? (
      <ResultBadge tone="warning" text={STRINGS.wait} />
    ) : (
      <MarginBadge marginMin={option.latestMin - getStartMin(leg)} />
    ),
    headline: <TimeHeadline utc={toUtcIso(option.latestMin)} clock={clock} caption={caption} />,
  };
}

function createArrivalHeading(leg: Leg, { result }: LegState, clock: ClockDisplay): Heading {
  const { latestCutoffUtc, lastLegFits, marginMin } = result;
  if (!latestCutoffUtc || !lastLegFits || marginMin === null) {
    return {
      label: STRINGS.expectedCutoff,
      badge: latestCutoffUtc && <ResultBadge tone="error" text={STRINGS.outOfLimit} />,
      headline: <TimeHeadline utc={leg.endUtc} clock={clock} />,
    };
  }
  const caption = STRINGS.formatExpectedOnBlock(clock.zoneLabel, clock.formatTime(leg.endUtc));
  return {
    label: STRINGS.cutoffBy,
    badge: <MarginBadge marginMin={marginMin} />,
    headline: <TimeHeadline utc={latestCutoffUtc} clock={clock} caption={caption} />,
  };
}

function UnfitLeg({ leg, clock }: { leg: Leg; clock: ClockDisplay }): ReactElement {
  return (
    <>
      <RouteText leg={leg} variant="displaySmall" color="onResultCard" />
      <CardText>
        {STRINGS.formatExpectedOffBlock(clock.zoneLabel, clock.formatTime(leg.startUtc))}
      </CardText>
    </>
  );
}

function createStats(leg: Leg, { result }: LegState, clock: ClockDisplay): ResultStat[] {
  const { maxFlightMin, flightMin } = result;
  return [
    {
      label: leg.progress ? STRINGS.stats.inFlight : STRINGS.stats.nextLeg,
      value: <RouteText leg={leg} variant="titleLarge" color="onResultCard" />,
    },
    ...createDurationStat(
      STRINGS.stats.flightBalance,
      maxFlightMin === null ? null : maxFlightMin - flightMin,
    ),
    createNextReportStat(result, clock),
  ];
}
