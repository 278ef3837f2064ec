import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import { guardPress } from '@/components/primitives/guardPress';
import { Icon } from '@/components/primitives/Icon';
import { SEVERITY_STYLES } from '@/components/roster/severityStyles';
import type { ColorToken } from '@/constants/colors';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import type { CalendarDay } from '@/domain/rosterView/buildMonth';
import { formatDay } from '@/domain/time/calendarDay';
import { getWeekStartDay } from '@/domain/time/calendarRange';
import { useFormatAirportCode } from '@/hooks/roster/useRosterChoices';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

interface CellStyle {
  className: string;
  color: ColorToken;
}

const STANDBY_STYLE: CellStyle = { className: 'bg-standbyContainer', color: 'standby' };
const FREE_STYLE: CellStyle = { className: 'bg-successContainer', color: 'success' };
const EMPTY_STYLE: CellStyle = { className: 'bg-surface', color: 'onSurfaceVariant' };

const CELL_STYLES: Record<NonNullable<CalendarDay['kind'] | CalendarDay['severity']>, CellStyle> = {
  flight: { className: 'bg-primaryContainer', color: 'onPrimaryContainer' },
  reserve: STANDBY_STYLE,
  standby: STANDBY_STYLE,
  ground: { className: 'bg-groundContainer', color: 'ground' },
  dayOff: FREE_STYLE,
  leave: FREE_STYLE,
  layover: { className: 'bg-background', color: 'onSurfaceVariant' },
  violation: { className: 'bg-errorContainer', color: 'error' },
  warning: { className: 'bg-warningContainer', color: 'warning' },
};

interface MonthCalendarProps {
  days: readonly CalendarDay[];
  todayEpochDay: number;
  onDayPress(day: CalendarDay): void;
}

/** The month from Monday to Sunday. Each day gives its kind by colour and by word. */
export function MonthCalendar({
  days,
  todayEpochDay,
  onDayPress,
}: MonthCalendarProps): ReactElement {
  const formatCode = useFormatAirportCode();
  const isNarrow = useIsNarrowScreen();
  const firstDay = days[0]?.epochDay ?? 0;
  const leadingCells = STRINGS.weekdays.slice(0, firstDay - getWeekStartDay(firstDay));
  return (
    <View testID="month-calendar" className="flex-row flex-wrap rounded-xl bg-surface p-1">
      {STRINGS.weekdays.map((weekday) => (
        <AppText
          key={weekday}
          aria-hidden
          variant="bodySmall"
          color="onSurfaceVariant"
          className="py-0.5 text-center"
          style={styles.column}
        >
          {weekday}
        </AppText>
      ))}
      {leadingCells.map((weekday) => (
        <View key={weekday} style={styles.column} />
      ))}
      {days.map((day) => (
        <DayCell
          key={day.epochDay}
          day={day}
          airportCode={day.airport && formatCode(day.airport)}
          isNarrow={isNarrow}
          isToday={day.epochDay === todayEpochDay}
          onPress={() => onDayPress(day)}
        />
      ))}
    </View>
  );
}

interface DayCellProps {
  day: CalendarDay;
  airportCode: string | null;
  isNarrow: boolean;
  isToday: boolean;
  onPress(): void;
}

function DayCell({ day, airportCode, isNarrow, isToday, onPress }: DayCellProps): ReactElement {
  const { epochDay, kind, severity } = day;
  const styleName = severity ?? kind;
  const { className, color } = styleName ? CELL_STYLES[styleName] : EMPTY_STYLE;
  const wordStyle = isNarrow ? styles.narrowWord : styles.word;
  const label = [
    formatDay(epochDay, "EEEE, d 'de' MMMM"),
    isToday && STRINGS.today,
    kind ? STRINGS.dayKinds[kind] : STRINGS.emptyDay,
    airportCode,
    severity && STRINGS.severities[severity],
  ];
  return (
    <Pressable
      role="button"
      accessibilityLabel={label.filter(Boolean).join(', ')}
      onPress={guardPress(onPress)}
      className="min-h-12 p-px active:opacity-60"
      style={styles.column}
    >
      <View className={`m-px grow items-center justify-center rounded-lg ${className}`}>
        <View className="flex-row items-center gap-0.5">
          {severity && <Icon name={SEVERITY_STYLES[severity].icon} size={12} color={color} />}
          <AppText variant="titleSmall" color={color} maxFontSizeMultiplier={1.15}>
            {formatDay(epochDay, 'd')}
          </AppText>
        </View>
        <AppText
          variant="labelSmall"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1}
          style={airportCode ? styles.code : wordStyle}
        >
          {airportCode ?? (kind ? STRINGS.dayWords[kind] : ' ')}
        </AppText>
      </View>
      {isToday && <View className="absolute inset-0 rounded-[10px] border-2 border-primary" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  /** Just under a seventh, so that rounding never wraps the last column. */
  column: { width: '14.28%' },
  code: { fontSize: 11, letterSpacing: 0 },
  word: { fontSize: 10, letterSpacing: 0 },
  narrowWord: { fontSize: 9, letterSpacing: -0.2 },
});
