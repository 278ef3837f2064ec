import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { DialogWindow } from '@/components/layouts/AppDialog';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { TIME_STRINGS } from '@/constants/strings/time';
import { parseInteger } from '@/domain/text/parseInteger';
import { isAmbiguousTime } from '@/domain/time/typedTime';
import { type NumberRange } from '@/models/settings';
import { maskTime } from './maskTime';
import { TextField } from './TextField';

interface SubmitProps<Value> {
  title: string;
  /** Resolve to false to keep the dialog open with its text, as after a failed write. */
  onSubmit(value: Value): Promise<boolean> | boolean;
  /** Also called after a successful submit. */
  onDismiss(): void;
}

export interface InputDialogProps<Value> extends SubmitProps<Value> {
  label: string;
  format: 'text' | 'integer' | 'time';
  initialText: string;
  /** Returns null for text that is not acceptable. */
  parse(text: string): Value | null;
  errorMessage: string;
  submitLabel?: string;
  hint?: string;
}

/** Edits one value. Invalid text outlines the field and keeps the dialog open. */
export function InputDialog<Value>(props: InputDialogProps<Value>): ReactElement {
  return (
    <Portal>
      <InputWindow {...props} />
    </Portal>
  );
}

/** Holds the text below the Portal, which passes props one commit late and would move the caret. */
function InputWindow<Value>(props: InputDialogProps<Value>): ReactElement {
  const { title, label, format, parse, errorMessage, hint, onSubmit, onDismiss } = props;
  const [text, setText] = useState(props.initialText);
  const [error, setError] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setText(format === 'time' ? maskTime(nextText) : nextText);
    setError(null);
  }

  async function submitText(): Promise<void> {
    const value = parse(text);
    const isAmbiguous = format === 'time' && isAmbiguousTime(text);
    if (isAmbiguous) setError(TIME_STRINGS.formatAmbiguousTime(Number(text)));
    else if (value === null) setError(errorMessage);
    else if (await onSubmit(value)) onDismiss();
  }

  return (
    <DialogWindow
      title={title}
      onDismiss={onDismiss}
      action={{ label: props.submitLabel ?? COMMON_STRINGS.save, onPress: submitText }}
    >
      <View className="px-6 pt-1">
        <TextField
          autoFocus
          selectTextOnFocus
          label={label}
          value={text}
          hint={hint}
          error={error}
          isFigure={format !== 'text'}
          keyboardType={format === 'text' ? 'default' : 'number-pad'}
          onChangeText={changeText}
          onSubmitEditing={submitText}
        />
      </View>
    </DialogWindow>
  );
}

export interface IntegerDialogProps extends SubmitProps<number> {
  label: string;
  unit: string;
  range: NumberRange;
  value: number;
  hint?: string;
}

export function IntegerDialog({ unit, range, value, ...props }: IntegerDialogProps): ReactElement {
  const rangeMessage = COMMON_STRINGS.formatIntegerRange(range.min, range.max, unit);
  return (
    <InputDialog
      hint={rangeMessage}
      {...props}
      format="integer"
      initialText={String(value)}
      parse={(text) => parseInteger(text, range)}
      errorMessage={rangeMessage}
    />
  );
}

interface RenameDialogProps extends Omit<SubmitProps<string>, 'title'> {
  name: string;
  maxLength: number;
}

export function RenameDialog({ name, maxLength, ...props }: RenameDialogProps): ReactElement {
  function parseName(text: string): string | null {
    const trimmedText = text.trim();
    return trimmedText !== '' && trimmedText.length <= maxLength ? trimmedText : null;
  }
  return (
    <InputDialog
      {...props}
      title={COMMON_STRINGS.rename}
      label={COMMON_STRINGS.nameLabel}
      format="text"
      initialText={name}
      parse={parseName}
      errorMessage={COMMON_STRINGS.formatNameError(maxLength)}
    />
  );
}
