import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DayColumn } from '@/components/lists/DayColumn';
import { AppText } from '@/components/primitives/AppText';
import { TONE_STYLES } from '@/components/primitives/Banner';
import { Icon } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { ROW_RADIUS } from '@/constants/layout';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import type { DutyResult, Finding } from '@/domain/roster/results';
import { sortChecks } from '@/domain/rosterView/checkedEntries';
import { getEntryDay } from '@/domain/rosterView/entryClock';
import { formatDay } from '@/domain/time/calendarDay';
import { useDescribeCheck } from '@/hooks/roster/useDescribeCheck';
import { useClockSettings, useFormatAirportCode } from '@/hooks/roster/useRosterChoices';
import { useSettings } from '@/hooks/settings/useSettings';
import type { RosterEntry } from '@/models/roster';
import { describeEntry } from './describeEntry';
import { SEVERITY_STYLES } from './severityStyles';

interface RosterEntryRowProps {
  entry: RosterEntry;
  /** Adds the duty's limit. */
  duty?: DutyResult;
  /** The worst one is shown under the row. */
  findings?: readonly Finding[];
  /** A word after the times, such as "acionado". */
  tag?: string;
  onPress?(): void;
}

/** An entry as a dated row. */
export function RosterEntryRow(props: RosterEntryRowProps): ReactElement {
  const { entry, duty, findings = [], tag, onPress } = props;
  const settings = { ...useSettings(), ...useClockSettings(), formatCode: useFormatAirportCode() };
  const describeCheck = useDescribeCheck();
  const epochDay = getEntryDay(entry, settings);
  const { title, subtitle, value, valueLabel } = describeEntry(entry, duty, settings);
  const [finding, ...otherFindings] = sortChecks(findings);
  const description = finding && describeCheck(finding);
  const findingText = [
    description && `${description.title}.`,
    description?.fixText,
    otherFindings.length > 0 && STRINGS.formatMoreFindings(otherFindings.length),
  ]
    .filter(Boolean)
    .join(' ');
  const label = [
    formatDay(epochDay, "d 'de' MMMM"),
    title,
    subtitle,
    tag,
    `${value} ${valueLabel}`.trim(),
    finding && STRINGS.severities[finding.severity],
    findingText,
  ]
    .filter(Boolean)
    .join(', ');

  const content = (
    <View className="overflow-hidden rounded-xl bg-surface">
      <View className="flex-row items-center gap-3 py-2.5 pr-3.5">
        <DayColumn epochDay={epochDay} />
        <View className="flex-1">
          <AppText variant="labelLarge">{title}</AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {tag ? `${subtitle} · ${tag}` : subtitle}
          </AppText>
        </View>
        <View className="items-end">
          <AppText variant="titleMedium">{value}</AppText>
          {valueLabel !== '' && (
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {valueLabel}
            </AppText>
          )}
        </View>
      </View>
      {finding && <FindingStrip finding={finding} text={findingText} />}
    </View>
  );
  return onPress ? (
    <Touchable accessibilityLabel={label} borderRadius={ROW_RADIUS} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {content}
    </View>
  );
}

function FindingStrip({ finding, text }: { finding: Finding; text: string }): ReactElement {
  const { tone, icon } = SEVERITY_STYLES[finding.severity];
  return (
    <View className={`flex-row gap-2 px-3 py-2 ${TONE_STYLES[tone].className}`}>
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="bodySmall" color={tone} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
