import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import { formatDay, formatWeekday } from '@/domain/time/calendarDay';

/** The day of the month over its weekday, at the start of a dated row. */
export function DayColumn({ epochDay }: { epochDay: number }): ReactElement {
  return (
    <View className="min-w-14 items-center border-r border-outlineVariant">
      <AppText variant="titleLarge">{formatDay(epochDay, 'd')}</AppText>
      <AppText variant="labelSmall" color="onSurfaceVariant" className="uppercase">
        {formatWeekday(epochDay)}
      </AppText>
    </View>
  );
}
