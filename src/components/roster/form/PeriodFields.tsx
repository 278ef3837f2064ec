import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stepper } from '@/components/forms/Stepper';
import { Chip, ChipRow } from '@/components/primitives/Chip';
import { ROSTER_FORM_STRINGS as STRINGS } from '@/constants/strings/rosterForm';
import { isAbsence } from '@/domain/rosterForm/draftReducer';
import { MAX_PERIOD_DAY_COUNT } from '@/domain/rosterForm/timeOrders';
import { isRestCheck } from '@/domain/rosterView/checkedEntries';
import { formatShortDay } from '@/domain/time/calendarDay';
import { toEpochMin } from '@/domain/time/instant';
import { formatClockTime } from '@/domain/time/typedTime';
import { toLocalTime } from '@/domain/time/zone';
import type { EntryForm } from '@/hooks/roster/useEntryForm';
import { DateChip } from './DateChip';
import { FieldRow } from './FieldRow';
import { StartFields } from './StartFields';

const ABSENCE_DAY_RANGE = { min: 1, max: MAX_PERIOD_DAY_COUNT };
const STANDBY_DAY_RANGE = { min: 1, max: 31 };

/** A standby, days off or leave. */
export function PeriodFields({ form }: { form: EntryForm }): ReactElement {
  const { draft, resolved } = form;
  const { dispatch } = form.actions;
  const endLabel = STRINGS.timeLabels.periodEnd;
  return (
    <View className="gap-3 rounded-xl bg-surface p-3">
      <StartFields form={form} field="periodStart" />
      <FieldRow form={form} cells={[{ field: 'periodEnd', label: endLabel }]}>
        <DateChip form={form} field="periodEnd" label={endLabel} />
      </FieldRow>
      {isAbsence(draft.kind) ? (
        <Stepper
          label={STRINGS.dayCount}
          range={ABSENCE_DAY_RANGE}
          value={Math.max(1, (resolved.times.periodEnd?.epochDay ?? 0) - draft.epochDay)}
          onChange={(dayCount) =>
            dispatch({
              type: 'setTimeDate',
              field: 'periodEnd',
              epochDay: draft.epochDay + dayCount,
            })
          }
        />
      ) : (
        <Stepper
          label={STRINGS.dayCount}
          hint={STRINGS.standbyDayCountHint}
          range={STANDBY_DAY_RANGE}
          value={draft.standbyDayCount}
          onChange={(dayCount) => dispatch({ type: 'setStandbyDayCount', dayCount })}
        />
      )}
      <EarliestStartChip form={form} />
    </View>
  );
}

/** Moves a period that starts during a rest or another entry to the end of that. */
function EarliestStartChip({ form }: { form: EntryForm }): ReactElement | null {
  const timeZone = form.resolved.times.periodStart?.timeZone;
  const earliestStarts = (form.preview?.findings ?? [])
    .filter(({ entryId }) => entryId === form.draft.id)
    .filter((finding) => isRestCheck(finding) || finding.ruleCode === 'overlap')
    .flatMap(({ fixUtc }) => (fixUtc ? [toEpochMin(fixUtc)] : []));
  if (earliestStarts.length === 0 || !timeZone) return null;
  const { epochDay, minuteOfDay } = toLocalTime(Math.max(...earliestStarts), timeZone);
  const text = formatClockTime(minuteOfDay);
  return (
    <ChipRow>
      <Chip
        isLink
        icon="bed-clock"
        label={STRINGS.formatEarliestStart(
          `${formatShortDay(epochDay, form.todayEpochDay)}, ${text}`,
        )}
        onPress={() => {
          form.actions.dispatch({ type: 'setDate', epochDay });
          form.actions.dispatch({ type: 'setTimeText', field: 'periodStart', text });
        }}
      />
    </ChipRow>
  );
}
