import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Footnote } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { type FigureRow, FigureRows } from '@/components/results/FigureRows';
import { describeEntry } from '@/components/roster/describeEntry';
import { FindingList } from '@/components/roster/FindingList';
import { RosterEntryRow } from '@/components/roster/RosterEntryRow';
import { PROBLEM_STRINGS, REVIEW_STRINGS as STRINGS } from '@/constants/strings/import';
import { TIME_STRINGS } from '@/constants/strings/time';
import { isLineSkipped, type LineProblem } from '@/domain/import/lineProblem';
import type { ReviewRow } from '@/domain/import/reviewImport';
import { getDestination, getOrigin } from '@/domain/roster/entries';
import {
  useClockSettings,
  useEntryClock,
  useFormatAirportCode,
} from '@/hooks/roster/useRosterChoices';
import { useSettings } from '@/hooks/settings/useSettings';
import type { Activity, DutyEntry, RosterEntry } from '@/models/roster';

function RowNote({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row gap-2 border-t border-outlineVariant px-3 py-2">
      <Icon name={icon} size={18} color="primary" />
      <AppText variant="bodySmall" color="onSurfaceVariant" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

function ChangeNote({
  entry,
  previous,
}: {
  entry: RosterEntry;
  previous: RosterEntry;
}): ReactElement {
  const settings = { ...useSettings(), ...useClockSettings(), formatCode: useFormatAirportCode() };
  const [before, after] = [previous, entry].map((version) => {
    const { title, subtitle } = describeEntry(version, undefined, settings);
    return `${title}, ${subtitle}`;
  });
  const text = before === after ? STRINGS.detailsChanged : STRINGS.formatBefore(before ?? '');
  return <RowNote icon="swap-horizontal" text={text} />;
}

function ActivityRows({ duty }: { duty: DutyEntry }): ReactElement {
  const { formatTime } = useEntryClock(duty);
  const formatCode = useFormatAirportCode();

  function describeActivity(activity: Activity): FigureRow {
    const [origin, destination] = [getOrigin(activity), getDestination(activity)];
    const label =
      activity.kind === 'leg'
        ? `${formatCode(origin)} · ${formatCode(destination)} ${activity.isPositioning ? STRINGS.kinds.positioning : ''}`
        : (activity.code ?? STRINGS.kinds[activity.kind]);
    const value = TIME_STRINGS.formatPeriod(
      formatTime(activity.startUtc, origin.tz),
      formatTime(activity.endUtc, destination.tz),
    );
    return { label: label.trim(), value };
  }

  return (
    <View className="gap-1.5 border-t border-outlineVariant px-4 py-3">
      {duty.activities.map((activity, index) => (
        <FigureRows key={index} rows={[describeActivity(activity)]} />
      ))}
    </View>
  );
}

/** An entry with what the import does to it. A press shows its activities and findings. */
export function ReviewEntryRow({ row }: { row: ReviewRow }): ReactElement {
  const { entry, previous, status, duty, findings } = row;
  const [isExpanded, setIsExpanded] = useState(false);
  const hasActivities = entry.kind === 'duty' && entry.activities.length > 0;
  return (
    <View className="overflow-hidden rounded-xl bg-surface">
      <RosterEntryRow
        entry={entry}
        duty={duty}
        findings={findings}
        tag={STRINGS.tags[status]}
        onPress={
          hasActivities || findings.length > 0 ? () => setIsExpanded(!isExpanded) : undefined
        }
      />
      {status === 'removed' && <RowNote icon="trash-can-outline" text={STRINGS.removedNote} />}
      {previous && <ChangeNote entry={entry} previous={previous} />}
      {isExpanded && hasActivities && <ActivityRows duty={entry} />}
      {isExpanded && <FindingList checks={findings} />}
    </View>
  );
}

/** A line that was not understood, and why. */
export function ProblemRow({ problem }: { problem: LineProblem }): ReactElement {
  const { lineNumber, code, value, text } = problem;
  return (
    <View accessible className="flex-row gap-3 rounded-xl bg-surface p-3">
      <Icon
        name={isLineSkipped(problem) ? 'text-box-remove-outline' : 'alert-outline'}
        size={22}
        color="warning"
      />
      <View className="flex-1 gap-0.5">
        <AppText variant="labelLarge">{`${STRINGS.formatLine(lineNumber)}: ${PROBLEM_STRINGS[code](value)}`}</AppText>
        <Footnote>{text}</Footnote>
      </View>
    </View>
  );
}
