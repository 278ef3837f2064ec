import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TimeField } from '@/components/forms/TimeField';
import { DUTY_FORM_STRINGS as LABELS } from '@/constants/strings/duty';
import type { DutyFormProps } from '@/hooks/duty/useDutyForm';

const FIELD_NAMES = ['standbyStart', 'standbyEnd', 'reserveStart', 'originalReport'] as const;

/** The standby, reserve or delay before the report, in the report's zone. */
export function PrecedingFields({ form }: DutyFormProps): ReactElement {
  return (
    <View className="gap-4 pb-2">
      {FIELD_NAMES.map((name) => {
        const field = form.preceding[name];
        return (
          field && (
            <TimeField
              key={name}
              label={LABELS[name]}
              hint={name === 'originalReport' ? LABELS.originalReportHint : undefined}
              field={field}
              hasDateChip={false}
              hasNowChip={false}
            />
          )
        );
      })}
    </View>
  );
}
