import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import { ROSTER_FORM_STRINGS as STRINGS } from '@/constants/strings/rosterForm';
import { type DraftField, isAirportField } from '@/domain/rosterForm/entryDraft';
import { formatDayCount } from '@/domain/time/clockDisplay';
import type { FieldForm } from '@/hooks/roster/fieldForm';
import { AirportInput } from './AirportInput';
import { FieldMessage } from './FieldMessage';
import { TimeInput } from './TimeInput';

export interface Cell {
  field: DraftField;
  /** Shown above the field. */
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

interface FieldRowProps {
  form: FieldForm;
  cells: readonly Cell[];
  /** Chips beside the fields, which then take only the width that they need. */
  children?: ReactNode;
}

/** Labelled fields side by side, over the message of the first one with an error. */
export function FieldRow({ form, cells, children }: FieldRowProps): ReactElement {
  const invalidCell = cells.find(({ field }) => form.values.errors[field]);
  return (
    <View className="gap-1">
      <View className={`flex-row items-end gap-x-1.5 ${children ? 'flex-wrap' : 'flex-nowrap'}`}>
        {cells.map(({ field, label, accessibilityLabel = label }) => (
          <View key={field} className={children ? 'w-24 flex-none' : 'min-w-0 flex-1'}>
            <CellLabel form={form} field={field} label={label} />
            {isAirportField(field) ? (
              <AirportInput form={form} field={field} label={accessibilityLabel} />
            ) : (
              <TimeInput form={form} field={field} label={accessibilityLabel} />
            )}
          </View>
        ))}
        {children}
      </View>
      {invalidCell && <FieldMessage form={form} {...invalidCell} />}
    </View>
  );
}

/** After the label of a time come "+1" and "UTC", where they differ from the entry's. */
function CellLabel({ form, field, label }: Cell & { form: FieldForm }): ReactElement {
  const time = isAirportField(field) ? undefined : form.values.times[field];
  const dayCount = time?.text ? time.epochDay - form.values.epochDay : 0;
  const suffix = [formatDayCount(dayCount), time?.isUtc ? STRINGS.clocks.utc : ''].join(' ').trim();
  return (
    <AppText
      variant="bodySmall"
      color="onSurfaceVariant"
      maxFontSizeMultiplier={1.15}
      className="pb-0.5 pl-0.5"
    >
      {label}
      {suffix !== '' && (
        <AppText variant="labelSmall" color="primary" maxFontSizeMultiplier={1.15}>
          {` ${suffix}`}
        </AppText>
      )}
    </AppText>
  );
}
