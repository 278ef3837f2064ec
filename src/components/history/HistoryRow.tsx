import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { DayColumn } from '@/components/lists/DayColumn';
import { SwipeToDeleteRow } from '@/components/lists/SwipeToDeleteRow';
import { AppText } from '@/components/primitives/AppText';
import { formatDay } from '@/domain/time/calendarDay';
import { createClockDisplay } from '@/domain/time/clockDisplay';
import { toEpochMin } from '@/domain/time/instant';
import { toLocalTime } from '@/domain/time/zone';
import { summarizeCalculation } from '@/hooks/history/summarizeCalculation';
import type { RecordActions } from '@/hooks/history/useRecordActions';
import { useSettings } from '@/hooks/settings/useSettings';
import type { CalculationRecord } from '@/models/calculationRecord';
import { getDisplayTimeZone, getStartUtc } from '@/models/calculationTimes';

interface HistoryRowProps {
  record: CalculationRecord;
  deviceTimeZone: string;
  actions: RecordActions;
}

export const HistoryRow = memo(function HistoryRow(props: HistoryRowProps): ReactElement {
  const { record, deviceTimeZone, actions } = props;
  const { timeDisplay } = useSettings();
  const { description, value, valueLabel, alert } = summarizeCalculation(record, timeDisplay);
  const savedDay = toLocalTime(toEpochMin(record.createdAt), deviceTimeZone).epochDay;
  const startUtc = getStartUtc(record);
  const startDate = createClockDisplay(
    getDisplayTimeZone(record),
    startUtc,
    timeDisplay,
  ).formatDate(startUtc);
  // The column shows the day it was saved, so a duty of another day names its own.
  const subtitle =
    startDate === formatDay(savedDay, 'd MMM') ? description : `${startDate} · ${description}`;
  const note = alert?.text ?? valueLabel;

  return (
    <View className="pb-2">
      <SwipeToDeleteRow
        name={record.title}
        accessibilityLabel={`${record.title}, ${subtitle}, ${value}, ${note}`}
        onPress={() => actions.openRecord(record)}
        onDelete={() => actions.deleteRecord(record)}
        className="flex-row items-center gap-3 py-3 pr-3.5"
      >
        <DayColumn epochDay={savedDay} />
        <View className="flex-1">
          <View className="flex-row items-baseline gap-2">
            <AppText variant="labelLarge" numberOfLines={2} className="flex-1">
              {record.title}
            </AppText>
            <AppText variant="titleLarge">{value}</AppText>
          </View>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <AppText variant="bodySmall" color="onSurfaceVariant" className="shrink">
              {subtitle}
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
