import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppButton } from '@/components/primitives/AppButton';
import { AppText } from '@/components/primitives/AppText';
import { ChipRow } from '@/components/primitives/Chip';
import { ClockChip } from '@/components/roster/form/ClockChip';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import type { CalendarDay, RosterMonth } from '@/domain/rosterView/buildMonth';
import { useRosterChoices } from '@/hooks/roster/useRosterChoices';
import { useRosterToday } from '@/hooks/roster/useRosterToday';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRememberedChoices } from '@/hooks/useRememberedChoices';
import type { RosterEntry } from '@/models/roster';
import { toEntryReference } from '@/stores/roster/storedChange';
import { MonthCalendar } from './MonthCalendar';
import { MonthRows } from './MonthRows';

interface MonthContentProps {
  rosterMonth: RosterMonth;
  /** Whether the month is known to have no entry. */
  isEmpty: boolean;
  /** A day whose row must not be folded. */
  shownEpochDay: number | undefined;
  onAdd(): void;
}

/** The calendar and the rows of a month. */
export function MonthContent(props: MonthContentProps): ReactElement {
  const { rosterMonth, isEmpty, shownEpochDay, onAdd } = props;
  const { days, rows } = rosterMonth;
  const navigation = useAppNavigation();
  const todayEpochDay = useRosterToday();
  const { clock } = useRosterChoices();
  const [, rememberChoices] = useRememberedChoices('roster');

  function openEntry(entry: RosterEntry): void {
    navigation.navigate('RosterEntry', toEntryReference(entry));
  }

  function openDay({ entry, epochDay }: CalendarDay): void {
    if (entry) openEntry(entry);
    else navigation.navigate('RosterEntryForm', { epochDay });
  }

  return (
    <>
      {isEmpty && <EmptyMonth onAdd={onAdd} />}
      <MonthCalendar days={days} todayEpochDay={todayEpochDay} onDayPress={openDay} />
      {rows.length > 0 && (
        <>
          <MonthRows
            key={days[0]?.epochDay}
            rows={rows}
            firstShownDay={Math.min(todayEpochDay, shownEpochDay ?? todayEpochDay)}
            onEntryPress={openEntry}
          />
          <ChipRow>
            <ClockChip
              clock={clock}
              onChange={(nextClock) => rememberChoices({ clock: nextClock })}
            />
          </ChipRow>
        </>
      )}
    </>
  );
}

function EmptyMonth({ onAdd }: Pick<MonthContentProps, 'onAdd'>): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View className="gap-3 rounded-xl bg-surface p-4">
      <View className="gap-0.5">
        <AppText variant="titleMedium">{STRINGS.emptyTitle}</AppText>
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {STRINGS.emptyMessage}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <AppButton
          isFlexible
          icon="tray-arrow-down"
          label={STRINGS.import}
          onPress={() => navigation.navigate('Import')}
        />
        <AppButton isFlexible mode="outlined" label={STRINGS.addByTyping} onPress={onAdd} />
      </View>
    </View>
  );
}
