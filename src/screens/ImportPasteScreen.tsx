import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layouts/Screen';
import { Section } from '@/components/layouts/Section';
import { AppButton } from '@/components/primitives/AppButton';
import { IMPORT_STRINGS as STRINGS } from '@/constants/strings/import';
import { useOpenImport } from '@/hooks/transfer/useOpenImport';
import { useConfirmLeave } from '@/hooks/useConfirmLeave';

/** Leaves the button under the field in view above a small phone's keyboard. */
const FIELD_STYLE = { height: 150 };

export function ImportPasteScreen(): ReactElement {
  const [text, setText] = useState('');
  const { fraction, error, openText } = useOpenImport();
  const hasText = text.trim() !== '';
  // A finished import closes this screen from the review above it.
  useConfirmLeave(useIsFocused() && hasText);

  function openReview(): void {
    Keyboard.dismiss();
    void openText(text);
  }

  return (
    <Screen title={STRINGS.pasteTitle}>
      <Section>
        <TextField
          multiline
          label={STRINGS.pasteLabel}
          hint={STRINGS.pasteHint}
          error={error}
          value={text}
          onChangeText={setText}
          autoCapitalize="none"
          style={FIELD_STYLE}
        />
        <AppButton
          label={STRINGS.review}
          disabled={!hasText || fraction !== null}
          onPress={openReview}
        />
      </Section>
    </Screen>
  );
}
