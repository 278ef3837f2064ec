import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Footnote } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { ACTIVITY_ICONS } from '@/components/roster/activityIcons';
import { listDutyOptions } from '@/components/roster/listDutyOptions';
import { RouteText } from '@/components/roster/RouteText';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import { ROSTER_FORM_STRINGS } from '@/constants/strings/rosterForm';
import { TIME_STRINGS } from '@/constants/strings/time';
import { getDestination, getOrigin } from '@/domain/roster/entries';
import { getActivityKind } from '@/domain/rosterForm/createDraft';
import { toEpochMin } from '@/domain/time/instant';
import { formatDuration } from '@/domain/time/typedTime';
import {
  useEntryClock,
  useFormatAirportCode,
  useRosterChoices,
} from '@/hooks/roster/useRosterChoices';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Activity, DutyEntry } from '@/models/roster';
import type { Period } from '@/models/time';
import { toEntryReference } from '@/stores/roster/storedChange';

const PROGRESS_ICONS = { departed: 'airplane-takeoff', arrived: 'check-circle' } as const;

interface SpanRow {
  period: Period;
  /** At the start and at the end. */
  timeZones: [string, string];
  icon: IconName;
  name: string;
  /** Replaces `name` on screen. */
  heading?: ReactNode;
  note?: string;
  onPress(): void;
}

/** The duty's activities and its interruption, in time order. Each opens where it is edited. */
export function ActivityRows({
  entry,
  startTimeZone,
}: {
  entry: DutyEntry;
  startTimeZone: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const formatCode = useFormatAirportCode();
  const { formatTime } = useEntryClock(entry);
  const { clock } = useRosterChoices();
  const reference = toEntryReference(entry);

  function createActivityRow(activity: Activity, activityIndex: number): SpanRow {
    const [origin, destination] = [getOrigin(activity), getDestination(activity)];
    const row: Omit<SpanRow, 'name'> = {
      period: { fromUtc: activity.startUtc, toUtc: activity.endUtc },
      timeZones: [origin.tz, destination.tz],
      icon: ACTIVITY_ICONS[getActivityKind(activity)],
      onPress: () => navigation.navigate('RosterEntryForm', { entry: reference, activityIndex }),
    };
    if (activity.kind !== 'leg') {
      const note = [formatCode(origin), activity.code].filter(Boolean).join(' · ');
      return { ...row, name: ROSTER_FORM_STRINGS.activityKinds[activity.kind], note };
    }
    const { progress, planned, log, isPositioning } = activity;
    const noteParts = [
      log?.flightNumber,
      isPositioning && STRINGS.positioning,
      progress === 'departed' && STRINGS.departed,
      planned &&
        planned.startUtc !== activity.startUtc &&
        STRINGS.formatPlanned(formatTime(planned.startUtc, origin.tz)),
    ];
    return {
      ...row,
      icon: progress ? PROGRESS_ICONS[progress] : row.icon,
      name: STRINGS.formatRoute(formatCode(origin), formatCode(destination)),
      heading: <RouteText leg={activity} />,
      note: noteParts.filter(Boolean).join(' · '),
      onPress: () =>
        navigation.navigate('LegLog', { ...reference, legStartUtc: activity.startUtc }),
    };
  }

  const rows = entry.activities.map(createActivityRow);
  const { interruption, summary, originalReportUtc } = entry;
  if (interruption) {
    const earlierRows = rows.filter(({ period }) => period.fromUtc < interruption.fromUtc);
    const timeZone = earlierRows.at(-1)?.timeZones[1] ?? startTimeZone;
    rows.splice(earlierRows.length, 0, {
      period: interruption,
      timeZones: [timeZone, timeZone],
      icon: 'pause-circle-outline',
      name: STRINGS.interruption,
      onPress: () => navigation.navigate('RosterEntryForm', { entry: reference }),
    });
  }
  if (summary?.cutoffUtc) {
    rows.unshift({
      period: { fromUtc: entry.reportUtc, toUtc: summary.cutoffUtc },
      timeZones: [summary.timeZone, summary.cutoffTimeZone ?? summary.timeZone],
      icon: 'timer-outline',
      name: STRINGS.untilCutoff,
      onPress: () => navigation.navigate('RosterEntryForm', { entry: reference }),
    });
  }
  const captionParts = [
    ...listDutyOptions(entry),
    originalReportUtc &&
      `${ROSTER_FORM_STRINGS.timeLabels.originalReport} ${formatTime(originalReportUtc, startTimeZone)}`,
    ROSTER_FORM_STRINGS.clocks[clock],
  ];

  return (
    <View className="overflow-hidden rounded-xl bg-surface">
      <View className="-mb-1 px-3 pt-2.5">
        <Footnote>{captionParts.filter(Boolean).join(' · ')}</Footnote>
      </View>
      {rows.map((row) => (
        <SpanRowView key={`${row.name} ${row.period.fromUtc}`} row={row} entry={entry} />
      ))}
      <Touchable
        accessibilityLabel={STRINGS.addLeg}
        onPress={() => navigation.navigate('RosterEntryForm', { entry: reference, mode: 'addLeg' })}
        className="flex-row items-center gap-2 px-3"
      >
        <Icon name="plus" size={20} color="primary" />
        <AppText variant="labelLarge" color="primary">
          {STRINGS.addLeg}
        </AppText>
      </Touchable>
    </View>
  );
}

function SpanRowView({ row, entry }: { row: SpanRow; entry: DutyEntry }): ReactElement {
  const { period, timeZones, icon, name, heading, note, onPress } = row;
  const { formatTime } = useEntryClock(entry);
  const startTime = formatTime(period.fromUtc, timeZones[0]);
  const endTime = formatTime(period.toUtc, timeZones[1]);
  const duration = formatDuration(toEpochMin(period.toUtc) - toEpochMin(period.fromUtc));
  return (
    <Touchable
      accessibilityLabel={[name, TIME_STRINGS.formatPeriod(startTime, endTime), duration, note]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      className="mx-3 flex-row flex-wrap items-center justify-end gap-1 border-b border-outlineVariant py-2"
    >
      <View className="grow flex-row items-center gap-2">
        <Icon
          name={icon}
          size={20}
          color={icon === PROGRESS_ICONS.arrived ? 'success' : 'primary'}
        />
        <View>
          {heading ?? <AppText variant="labelLarge">{name}</AppText>}
          {note ? <Footnote>{note}</Footnote> : null}
        </View>
      </View>
      <View className="flex-row items-center gap-1">
        <TimeChip text={startTime} />
        <TimeChip text={endTime} />
        <AppText variant="bodySmall" color="onSurfaceVariant" className="min-w-7 text-right">
          {duration}
        </AppText>
      </View>
    </Touchable>
  );
}

function TimeChip({ text }: { text: string }): ReactElement {
  return (
    <View className="min-h-7 justify-center rounded-lg border border-outlineVariant px-1.5">
      <AppText variant="labelMedium">{text}</AppText>
    </View>
  );
}
