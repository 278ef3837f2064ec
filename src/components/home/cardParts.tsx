import type { ReactElement } from 'react';
import { AppButton } from '@/components/primitives/AppButton';
import { Banner, type Tone, TONE_STYLES } from '@/components/primitives/Banner';
import { CardText, ResultHeadline, type ResultStat } from '@/components/results/ResultCard';
import { TODAY_STRINGS as STRINGS } from '@/constants/strings/today';
import { describePeriod } from '@/domain/roster/describeCheck';
import type { DutyResult, RosterCheck } from '@/domain/roster/results';
import { type ClockDisplay, formatClockCaption } from '@/domain/time/clockDisplay';
import { formatDuration } from '@/domain/time/typedTime';
import { useDescribeCheck } from '@/hooks/roster/useDescribeCheck';
import type { DayAction } from '@/hooks/today/useDayActions';

interface TimeHeadlineProps {
  utc: string;
  clock: ClockDisplay;
  /** Defaults to the zone and the other clock. */
  caption?: string;
}

export function TimeHeadline({ utc, clock, caption }: TimeHeadlineProps): ReactElement {
  return (
    <ResultHeadline
      value={clock.formatDigits(utc)}
      suffix={clock.formatDayOffset(utc)}
      caption={caption ?? formatClockCaption(clock, utc)}
    />
  );
}

/** Names the limit that a later time would break. */
export function BindingLimit({ check }: { check: RosterCheck }): ReactElement {
  const { title } = useDescribeCheck()(check);
  const name = [title.toLowerCase(), check.period && describePeriod(check.period)].filter(Boolean);
  const limit = check.unit === 'minutes' ? formatDuration(check.limit) : String(check.limit);
  return (
    <CardText variant="bodySmall">{STRINGS.formatBindingLimit(name.join(' '), limit)}</CardText>
  );
}

/** A limit that is or may be broken, with its figure. */
export function BrokenLimit({
  check,
  advice,
}: {
  check: RosterCheck;
  advice?: string;
}): ReactElement {
  const { title, figureText, note } = useDescribeCheck()(check);
  const isWarning = check.severity === 'warning';
  const sentences = [STRINGS.formatBrokenLimit(title, figureText), isWarning && note, advice];
  return (
    <Banner tone={isWarning ? 'warning' : 'error'} message={sentences.filter(Boolean).join(' ')} />
  );
}

interface QuestionProps {
  tone: Tone;
  message: string;
  answers?: readonly DayAction[];
}

/** States an assumption, with the actions that confirm or correct it. */
export function Question({ tone, message, answers }: QuestionProps): ReactElement {
  return (
    <Banner tone={tone} icon="clock-alert-outline" message={message}>
      {answers?.map(({ label, onPress }) => (
        <AppButton
          key={label}
          mode="text"
          color={TONE_STYLES[tone].color}
          {...{ label, onPress }}
        />
      ))}
    </Banner>
  );
}

export function createLimitStats({ maxDutyMin, maxFlightMin }: DutyResult): ResultStat[] {
  return [
    ...createDurationStat(STRINGS.stats.maxDuty, maxDutyMin),
    ...createDurationStat(STRINGS.stats.maxFlight, maxFlightMin),
  ];
}

/** Returns no stat for a null duration. */
export function createDurationStat(label: string, durationMin: number | null): ResultStat[] {
  return durationMin === null ? [] : [{ label, value: formatDuration(durationMin) }];
}

/** On the card's own clock, like every other time on it. */
export function createNextReportStat(result: DutyResult, clock: ClockDisplay): ResultStat {
  return {
    label: result.isEndAssumed ? STRINGS.stats.nextReportAtLimit : STRINGS.stats.nextReport,
    value: clock.formatTime(result.earliestNextReportUtc),
  };
}
