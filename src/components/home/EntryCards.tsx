import type { ReactElement } from 'react';
import { CardText, ResultCard, ResultStats } from '@/components/results/ResultCard';
import { RosterTimeline } from '@/components/roster/RosterTimeline';
import { ROSTER_STRINGS } from '@/constants/strings/roster';
import { TODAY_ACTION_STRINGS, TODAY_STRINGS as STRINGS } from '@/constants/strings/today';
import { getEntryStartUtc, getStartAirport } from '@/domain/roster/entries';
import type { EntryState, GroundState } from '@/domain/today/dayState';
import { useSettings } from '@/hooks/settings/useSettings';
import { useClockDisplay } from '@/hooks/time/useClockDisplay';
import { useDutyActions, useEntryActions } from '@/hooks/today/useDayActions';
import { useLiveClock } from '@/hooks/today/useLiveClock';
import { useRelativeDay } from '@/hooks/today/useRelativeDay';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { CardActions } from './CardActions';
import { createDurationStat, createNextReportStat, TimeHeadline } from './cardParts';
import { StartCountdownBadge } from './Countdown';

/** Ground work has no cut-off, so the card leads with its end. */
export function GroundCard({ state: { entry, result } }: { state: GroundState }): ReactElement {
  const clock = useLiveClock(result.endTimeZone);
  const actions = useDutyActions(entry, result);
  return (
    <ResultCard label={STRINGS.formatUntil(ROSTER_STRINGS.dayKinds.ground)}>
      <TimeHeadline utc={result.endUtc} clock={clock} />
      <RosterTimeline hasNowMarker entry={entry} duty={result} formatTime={clock.formatTime} />
      <ResultStats
        stats={[
          ...createDurationStat(STRINGS.stats.duty, result.lengthMin),
          createNextReportStat(result, clock),
        ]}
      />
      <CardActions
        primary={actions.endDuty}
        secondary={actions.openEntry}
        menu={[actions.addLeg, actions.copySummary]}
      />
    </ResultCard>
  );
}

/** An entry's start, with no limit: it is not a duty, or a limit cannot be given. */
export function EntryCard({ state: { phase, entry } }: { state: EntryState }): ReactElement {
  const navigation = useAppNavigation();
  const { baseTimeZone, isProfilePromptDismissed } = useSettings();
  const startUtc = getEntryStartUtc(entry);
  const timeZone = entry.kind === 'duty' ? getStartAirport(entry, baseTimeZone).tz : baseTimeZone;
  const clock = useClockDisplay(timeZone, startUtc);
  const day = useRelativeDay(startUtc, clock.timeZone);
  const { openEntry, edit, stopTracking } = useEntryActions(entry);
  const label = STRINGS.formatNextEntry(ROSTER_STRINGS.entryKinds[entry.kind], day);

  if (phase === 'unfinished') {
    return (
      <ResultCard label={label}>
        <CardText variant="headlineSmall" className="mt-2">
          {STRINGS.unfinished}
        </CardText>
        <CardText>{STRINGS.unfinishedMessage}</CardText>
        <CardActions
          primary={{ ...edit, label: TODAY_ACTION_STRINGS.enterCutoff }}
          menu={[openEntry, stopTracking]}
        />
      </ResultCard>
    );
  }
  if (phase === 'needsProfile') {
    return (
      <ResultCard label={label}>
        <TimeHeadline utc={startUtc} clock={clock} />
        <CardText>{STRINGS.needsProfileMessage}</CardText>
        {/* Until it is dismissed, the prompt under the card has this button. */}
        {isProfilePromptDismissed && (
          <CardActions
            primary={{
              label: TODAY_ACTION_STRINGS.openProfile,
              icon: 'pencil-outline',
              onPress: () => navigation.navigate('Profile'),
            }}
          />
        )}
      </ResultCard>
    );
  }
  return (
    <ResultCard label={label} aside={<StartCountdownBadge startUtc={startUtc} />}>
      <TimeHeadline utc={startUtc} clock={clock} />
      <CardActions secondary={openEntry} />
    </ResultCard>
  );
}
