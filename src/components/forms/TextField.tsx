import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { AppText } from '@/components/primitives/AppText';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'label' | 'error' | 'mode' | 'ref' | 'right'
> {
  label: string;
  error?: string | null;
  /** Shown under the field while there is no error. */
  hint?: string;
  /** Sets the value in large bold digits. */
  isFigure?: boolean;
  /** For a cell in a row of fields. The row shows the label and the error. */
  isCell?: boolean;
  /** Controls or text at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<NativeTextInput>;
}

/** An outlined input with its error, or hint, beside it. */
export function TextField(props: TextFieldProps): ReactElement {
  const { label, error, hint, isFigure, isCell, trailing, ...inputProps } = props;
  const colors = useColors();
  useAnnouncement(error);
  const supportingText = isCell ? undefined : (error ?? hint);
  return (
    <View className="gap-1">
      <View>
        <TextInput
          accessibilityLabel={label}
          autoCorrect={false}
          {...inputProps}
          mode="outlined"
          label={isCell ? undefined : label}
          dense={isCell}
          error={Boolean(error)}
          outlineStyle={styles.outline}
          style={[{ backgroundColor: colors.surface }, isCell && styles.cell, inputProps.style]}
          contentStyle={[isFigure && styles.figure, isCell && styles.cellContent]}
        />
        {trailing && (
          <View className="absolute bottom-px right-0.5 flex-row items-center">{trailing}</View>
        )}
      </View>
      {supportingText && (
        <AppText
          variant="bodySmall"
          color={error ? 'error' : 'onSurfaceVariant'}
          role={error ? 'alert' : undefined}
          className="px-1"
        >
          {supportingText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: 8 },
  figure: { fontFamily: FONT_FAMILIES.bold, fontSize: 22 },
  cell: { height: TOUCH_TARGET_SIZE, textAlign: 'center' },
  cellContent: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, paddingHorizontal: 0, minWidth: 0 },
});
