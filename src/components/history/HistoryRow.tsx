import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { DayColumn } from '@/components/lists/DayColumn';
import { SwipeToDeleteRow } from '@/components/lists/SwipeToDeleteRow';
import { AppText } from '@/components/primitives/AppText';
import { formatDay } from '@/domain/time/calendarDay';
import { summarizeCalculation } from '@/hooks/history/summarizeCalculation';
import type { RecordActions } from '@/hooks/history/useRecordActions';
import { useSettings } from '@/hooks/settings/useSettings';
import type { CalculationRecord } from '@/models/calculationRecord';

interface HistoryRowProps {
  record: CalculationRecord;
  epochDay: number;
  actions: RecordActions;
}

export const HistoryRow = memo(function HistoryRow(props: HistoryRowProps): ReactElement {
  const { record, epochDay, actions } = props;
  const { timeDisplay } = useSettings();
  const { description, value, valueLabel, alert } = summarizeCalculation(record, timeDisplay);
  const note = alert?.text ?? valueLabel;

  return (
    <View className="pb-2">
      <SwipeToDeleteRow
        name={record.title}
        accessibilityLabel={`${record.title}, ${description}, ${value}, ${note}, ${formatDay(epochDay, 'PPP')}`}
        onPress={() => actions.openRecord(record)}
        onDelete={() => actions.deleteRecord(record)}
        className="flex-row items-center gap-3 py-3 pr-3.5"
      >
        <DayColumn epochDay={epochDay} />
        <View className="flex-1">
          <View className="flex-row items-baseline gap-2">
            <AppText variant="labelLarge" numberOfLines={2} className="flex-1">
              {record.title}
            </AppText>
            <AppText variant="titleLarge">{value}</AppText>
          </View>
          {/* When both do not fit on a line, the note stays under its value. */}
          <View className="flex-row flex-wrap-reverse items-center justify-between gap-x-2">
            <AppText variant="bodySmall" color="onSurfaceVariant" className="shrink">
              {description}
            </AppText>
            <AppText
              variant={alert ? 'titleSmall' : 'bodySmall'}
              color={alert?.tone ?? 'onSurfaceVariant'}
              className="grow text-right"
            >
              {note}
            </AppText>
          </View>
        </View>
      </SwipeToDeleteRow>
    </View>
  );
});
