import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppDialog } from '@/components/layouts/AppDialog';
import { AppText } from '@/components/primitives/AppText';
import { IconAction } from '@/components/primitives/IconAction';
import { Touchable } from '@/components/primitives/Touchable';
import { CardLabel } from '@/components/results/ResultCard';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import { formatDay, formatMonth } from '@/domain/time/calendarDay';
import {
  addMonths,
  type CalendarMonth,
  getFirstEpochDay,
  getMonthOfDay,
} from '@/domain/time/calendarMonth';
import { useRosterToday } from '@/hooks/roster/useRosterToday';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

const MONTHS_PER_YEAR = 12;

interface MonthSwitcherProps {
  month: CalendarMonth;
  onChange(month: CalendarMonth): void;
}

/** The label of a result card: the month between two arrows. The month opens a picker. */
export function MonthSwitcher({ month, onChange }: MonthSwitcherProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isNarrow = useIsNarrowScreen();
  const monthText = formatMonth(getFirstEpochDay(month));
  return (
    <View className="-my-2.5 -ml-4 -mr-4 flex-row items-center">
      <IconAction
        isRepeatable
        icon="chevron-left"
        color="onResultCard"
        label={STRINGS.previousMonth}
        onPress={() => onChange(addMonths(month, -1))}
      />
      {/* A fixed width keeps the arrows in position from month to month. */}
      <View className="-mx-3">
        <Touchable
          accessibilityLabel={STRINGS.formatMonthButton(monthText)}
          borderRadius={8}
          onPress={() => setIsPickerOpen(true)}
          className={`items-center justify-center ${isNarrow ? 'min-w-[64px]' : 'min-w-[120px]'}`}
        >
          <CardLabel>{formatDay(getFirstEpochDay(month), isNarrow ? 'MMM y' : 'MMMM y')}</CardLabel>
        </Touchable>
      </View>
      <IconAction
        isRepeatable
        icon="chevron-right"
        color="onResultCard"
        label={STRINGS.nextMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
      {isPickerOpen && (
        <MonthPicker month={month} onChange={onChange} onDismiss={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}

function MonthPicker(props: MonthSwitcherProps & { onDismiss(): void }): ReactElement {
  const { month: selectedMonth, onChange, onDismiss } = props;
  const currentMonth = getMonthOfDay(useRosterToday());
  const [year, setYear] = useState(Number(selectedMonth.slice(0, 4)));
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    addMonths(`${year}-01`, index),
  );

  function selectMonth(month: CalendarMonth): void {
    onChange(month);
    onDismiss();
  }

  return (
    <AppDialog
      title={STRINGS.monthPickerTitle}
      action={{ label: STRINGS.currentMonth, onPress: () => selectMonth(currentMonth) }}
      onDismiss={onDismiss}
    >
      <View className="flex-row items-center justify-between px-4">
        <IconAction
          isRepeatable
          icon="chevron-left"
          label={STRINGS.previousYear}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="titleLarge" aria-live="polite">
          {year}
        </AppText>
        <IconAction
          isRepeatable
          icon="chevron-right"
          label={STRINGS.nextYear}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View
        role="radiogroup"
        aria-label={STRINGS.monthPickerTitle}
        className="flex-row flex-wrap px-4"
      >
        {months.map((month) => (
          <View key={month} className="w-1/3 p-0.5">
            <Touchable
              role="radio"
              aria-checked={month === selectedMonth}
              accessibilityLabel={formatMonth(getFirstEpochDay(month))}
              borderRadius={24}
              onPress={() => selectMonth(month)}
              className={`items-center justify-center rounded-3xl border ${month === selectedMonth ? 'bg-primary' : 'bg-transparent'} ${month === currentMonth ? 'border-primary' : 'border-transparent'}`}
            >
              <AppText
                variant="labelLarge"
                color={month === selectedMonth ? 'onPrimary' : 'onSurface'}
              >
                {formatDay(getFirstEpochDay(month), 'MMM')}
              </AppText>
            </Touchable>
          </View>
        ))}
      </View>
    </AppDialog>
  );
}
