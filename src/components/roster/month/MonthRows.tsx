import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { RosterEntryRow } from '@/components/roster/RosterEntryRow';
import { SEVERITY_STYLES } from '@/components/roster/severityStyles';
import { describeFindingCount } from '@/components/roster/StatusBadges';
import { ROW_RADIUS } from '@/constants/layout';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import type { MonthRow } from '@/domain/rosterView/buildMonth';
import type { Rest } from '@/domain/rosterView/checkedEntries';
import { formatDuration } from '@/domain/time/typedTime';
import type { RosterEntry } from '@/models/roster';

/** Fewer past rows than this take no more room than the control that would fold them. */
const MIN_FOLDED_ROW_COUNT = 3;

interface MonthRowsProps {
  rows: readonly MonthRow[];
  /** The rows before this day start folded, if any row follows them. */
  firstShownDay: number;
  onEntryPress(entry: RosterEntry): void;
}

/** The month's entries, with the rest between them. */
export function MonthRows({ rows, firstShownDay, onEntryPress }: MonthRowsProps): ReactElement {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const pastRowCount = rows.findIndex(({ lastEpochDay }) => lastEpochDay >= firstShownDay);
  const foldedRowCount = isUnfolded || pastRowCount < MIN_FOLDED_ROW_COUNT ? 0 : pastRowCount;
  return (
    <View className="gap-2">
      {foldedRowCount > 0 && (
        <FoldedRows rows={rows.slice(0, foldedRowCount)} onPress={() => setIsUnfolded(true)} />
      )}
      {rows
        .slice(foldedRowCount)
        .map(({ entry, duty, standby, findings, restBefore }, rowIndex) => (
          <Fragment key={entry.id}>
            {restBefore && (rowIndex > 0 || restBefore.severity) && <RestLine {...restBefore} />}
            <RosterEntryRow
              {...{ entry, duty, findings }}
              tag={standby?.isCalled ? STRINGS.called : undefined}
              onPress={() => onEntryPress(entry)}
            />
          </Fragment>
        ))}
    </View>
  );
}

function FoldedRows({ rows, onPress }: { rows: MonthRow[]; onPress(): void }): ReactElement {
  const findings = rows.flatMap((row) => row.findings);
  const text = [
    STRINGS.formatPastRows(rows.length),
    findings.length > 0 && describeFindingCount(findings),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className="-my-2">
      <Touchable
        accessibilityLabel={text}
        aria-expanded={false}
        borderRadius={ROW_RADIUS}
        onPress={onPress}
        className="flex-row items-center gap-2 px-4"
      >
        <Icon name="unfold-more-horizontal" size={20} color="primary" />
        <AppText variant="labelMedium" color="primary" className="flex-1">
          {text}
        </AppText>
      </Touchable>
    </View>
  );
}

function RestLine({ durationMin, minimumMin, severity }: Rest): ReactElement {
  const duration = formatDuration(durationMin);
  const color = severity ? SEVERITY_STYLES[severity].tone : 'onSurfaceVariant';
  return (
    <View className="-my-1 flex-row items-center gap-2 py-0.5 pl-5">
      <Icon name="bed-clock" size={18} color={color} />
      <AppText variant={severity ? 'titleSmall' : 'bodySmall'} color={color} className="flex-1">
        {severity
          ? STRINGS.formatShortRest(duration, formatDuration(minimumMin))
          : STRINGS.formatRest(duration)}
      </AppText>
    </View>
  );
}
