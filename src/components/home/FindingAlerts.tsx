import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import { TONE_STYLES } from '@/components/primitives/Banner';
import { Icon } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { SEVERITY_STYLES } from '@/components/roster/severityStyles';
import { TODAY_STRINGS as STRINGS } from '@/constants/strings/today';
import { getEntryStartUtc } from '@/domain/roster/entries';
import { isRestCheck } from '@/domain/rosterView/checkedEntries';
import { formatDuration } from '@/domain/time/typedTime';
import type { EntryFinding } from '@/domain/today/dayState';
import { useDescribeCheck } from '@/hooks/roster/useDescribeCheck';
import { useClockDisplay } from '@/hooks/time/useClockDisplay';
import { useEntryActions } from '@/hooks/today/useDayActions';
import { useRelativeDay } from '@/hooks/today/useRelativeDay';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const MAX_ALERT_COUNT = 2;

/** One finding of each of the nearest entries. Each opens its entry, which lists them all. */
export function FindingAlerts({ findings }: { findings: readonly EntryFinding[] }): ReactElement {
  const shownFindings = findings
    .filter(({ entry }, index) => entry.id !== findings[index - 1]?.entry.id)
    .slice(0, MAX_ALERT_COUNT)
    .map((first) => findRestViolation(findings, first.entry.id) ?? first);
  return (
    <>
      {shownFindings.map((entryFinding, index) => (
        <FindingAlert
          key={entryFinding.entry.id}
          {...entryFinding}
          otherCount={
            index === shownFindings.length - 1 ? findings.length - shownFindings.length : 0
          }
        />
      ))}
    </>
  );
}

/** A short rest decides when to report, so it comes before the entry's other findings. */
function findRestViolation(
  findings: readonly EntryFinding[],
  entryId: string,
): EntryFinding | undefined {
  return findings.find(
    ({ finding, hasEnded }) =>
      finding.entryId === entryId &&
      finding.severity === 'violation' &&
      isRestCheck(finding) &&
      !hasEnded,
  );
}

function FindingAlert(props: EntryFinding & { otherCount: number }): ReactElement {
  const { entry, finding, hasEnded, otherCount } = props;
  const { title, figureText, fixText, note } = useDescribeCheck()(finding);
  const startUtc = getEntryStartUtc(entry);
  const day = useRelativeDay(startUtc, useClockDisplay(finding.timeZone, startUtc).timeZone);
  const { openEntry } = useEntryActions(entry);
  const isShortRest = isRestCheck(finding);
  const heading = isShortRest
    ? STRINGS.formatShortRest(day, formatDuration(Math.abs(finding.excess)))
    : STRINGS.formatFindingTitle(day, title);
  const details = [
    !isShortRest && figureText,
    !hasEnded && fixText,
    // A rest that is only a warning may be lawful, and the note says on what condition.
    isShortRest && finding.severity === 'warning' && note,
    otherCount > 0 && STRINGS.formatOtherFindings(otherCount),
  ];
  const lines = details.filter((line) => typeof line === 'string');
  const { tone, icon } = SEVERITY_STYLES[finding.severity];
  useAnnouncement(heading);
  return (
    <View className={`overflow-hidden rounded-xl ${TONE_STYLES[tone].className}`}>
      <Touchable
        testID="finding-alert"
        accessibilityLabel={[heading, ...lines].join('. ')}
        onPress={openEntry.onPress}
        className="flex-row items-center gap-3 px-3 py-2.5"
      >
        <Icon name={icon} color={tone} />
        <View className="flex-1">
          <AppText variant="labelLarge" color={tone}>
            {heading}
          </AppText>
          {lines.map((line) => (
            <AppText key={line} variant="bodySmall" color={tone}>
              {line}
            </AppText>
          ))}
        </View>
        <Icon name="chevron-right" color={tone} />
      </Touchable>
    </View>
  );
}
