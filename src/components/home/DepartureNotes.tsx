import type { ReactElement } from 'react';
import { Banner } from '@/components/primitives/Banner';
import { TIME_STRINGS } from '@/constants/strings/time';
import { TODAY_STRINGS as STRINGS } from '@/constants/strings/today';
import type { ZoneClock } from '@/domain/time/clockDisplay';
import { toUtcIso } from '@/domain/time/instant';
import type { DepartureOption, DeparturePlan, Shortfall } from '@/domain/today/planDeparture';
import { useFormatRoute } from '@/hooks/today/useFormatRoute';
import { BrokenLimit } from './cardParts';
import { describeRequiredInterruption } from './InterruptionNote';

/** What a departure's headline depends on, and the alternatives when the plan does not fit. */
export function DepartureNotes(props: { plan: DeparturePlan; clock: ZoneClock }): ReactElement {
  const { plan, clock } = props;
  const { option, laterOption, shortfall } = plan;
  return (
    <>
      {option?.earliestMin && (
        <Banner
          tone="warning"
          message={STRINGS.formatEarliestDeparture(clock.formatTime(toUtcIso(option.earliestMin)))}
        />
      )}
      {shortfall && <ShortfallNotes shortfall={shortfall} clock={clock} />}
      {option?.warning && <BrokenLimit check={option.warning} />}
      {laterOption && (
        <Banner
          tone="info"
          icon="timer-sand"
          message={describeOption(STRINGS.formatLaterWindow, laterOption, clock)}
        />
      )}
    </>
  );
}

function ShortfallNotes(props: { shortfall: Shortfall; clock: ZoneClock }): ReactElement {
  const { shortfall, clock } = props;
  const { brokenLimit, reducedPlan, extendedOption } = shortfall;
  const formatRoute = useFormatRoute();
  const advice = reducedPlan
    ? describeOption(
        (time) => STRINGS.formatReducedPlan(formatRoute(reducedPlan.legs), time),
        reducedPlan.option,
        clock,
      )
    : undefined;
  return (
    <>
      <BrokenLimit check={brokenLimit} advice={advice} />
      <Banner
        tone="warning"
        icon="account-tie-hat"
        message={
          extendedOption
            ? describeOption(STRINGS.formatExtendedDeparture, extendedOption, clock)
            : STRINGS.extensionInsufficient
        }
      />
    </>
  );
}

/** States an option with its lower bound and its interruption, so that no condition is implied. */
function describeOption(
  formatSentence: (times: string) => string,
  { earliestMin, latestMin, interruption }: DepartureOption,
  clock: ZoneClock,
): string {
  const latestTime = clock.formatTime(toUtcIso(latestMin));
  const times =
    earliestMin === null
      ? STRINGS.formatByTime(latestTime)
      : STRINGS.formatBetween(
          TIME_STRINGS.formatPeriod(clock.formatTime(toUtcIso(earliestMin)), latestTime),
        );
  const condition = interruption && describeRequiredInterruption(interruption, clock);
  return [formatSentence(times), condition].filter(Boolean).join(' ');
}
