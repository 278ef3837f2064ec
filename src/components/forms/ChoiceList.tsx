import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppDialog } from '@/components/layouts/AppDialog';
import { Icon } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { FieldLabel } from './FieldLabel';

interface ChoiceListProps<Value extends string | number> {
  label: string;
  values: readonly Value[];
  valueLabels: Record<Value, string>;
  valueHints?: Record<Value, string>;
  value: Value | null;
  onChange(value: Value): void;
}

/** Radio rows, for a choice whose options each need a line of explanation. */
export function ChoiceList<Value extends string | number>(
  props: ChoiceListProps<Value>,
): ReactElement {
  const { label, values, valueLabels, valueHints, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label}>
      {values.map((value) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={valueLabels[value]}
            accessibilityHint={valueHints?.[value]}
            onPress={() => onChange(value)}
            className="flex-row items-center gap-4 px-5 py-2.5"
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
            />
            <FieldLabel label={valueLabels[value]} hint={valueHints?.[value]} />
          </Touchable>
        );
      })}
    </View>
  );
}

/** A ChoiceList in a dialog, which closes on a choice. */
export function ChoiceDialog<Value extends string | number>(
  props: ChoiceListProps<Value> & { onDismiss(): void },
): ReactElement {
  const { onChange, onDismiss, ...listProps } = props;
  return (
    <AppDialog title={props.label} onDismiss={onDismiss}>
      <ChoiceList
        {...listProps}
        onChange={(value) => {
          onChange(value);
          onDismiss();
        }}
      />
    </AppDialog>
  );
}
