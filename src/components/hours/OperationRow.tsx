import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Footnote } from '@/components/layouts/Section';
import { SwipeToDeleteRow } from '@/components/lists/SwipeToDeleteRow';
import { AppText } from '@/components/primitives/AppText';
import { HOUR_CALCULATOR_STRINGS } from '@/constants/strings/hours';
import { formatHours, formatTerms } from '@/domain/hours/hourExpression';
import { formatRelativeDay } from '@/domain/time/calendarDay';
import { toEpochMin } from '@/domain/time/instant';
import { formatClockTime } from '@/domain/time/typedTime';
import { toLocalTime } from '@/domain/time/zone';
import { useAdapters } from '@/hooks/appContext';
import type { HourOperation } from '@/models/hourOperation';
import { getNowMin } from '@/services/clock';

interface OperationRowProps {
  operation: HourOperation;
  timeZone: string;
  onReuse(operation: HourOperation): void;
  onDelete(operation: HourOperation): void;
}

/** Memoised, so that a key press does not render the history again. */
export const OperationRow = memo(function OperationRow(props: OperationRowProps): ReactElement {
  const { operation, timeZone, onReuse, onDelete } = props;
  const { clock } = useAdapters();
  const created = toLocalTime(toEpochMin(operation.createdAt), timeZone);
  const today = toLocalTime(getNowMin(clock), timeZone);
  const expression = formatTerms(operation.sequence);
  const result = formatHours(operation.resultMin);
  return (
    <View className="mb-2">
      <SwipeToDeleteRow
        name={expression}
        accessibilityLabel={HOUR_CALCULATOR_STRINGS.formatReuse(expression, result)}
        onPress={() => onReuse(operation)}
        onDelete={() => onDelete(operation)}
        className="flex-row items-center gap-3 px-4 py-3"
      >
        <View className="flex-1">
          <AppText>{expression}</AppText>
          <Footnote>{`${formatRelativeDay(created.epochDay, today.epochDay)} · ${formatClockTime(created.minuteOfDay)}`}</Footnote>
        </View>
        <AppText variant="titleLarge">{result}</AppText>
      </SwipeToDeleteRow>
    </View>
  );
});
