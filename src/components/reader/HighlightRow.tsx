import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import { IconAction } from '@/components/primitives/IconAction';
import { Touchable } from '@/components/primitives/Touchable';
import { MAX_HIGHLIGHT_TEXT_LENGTH } from '@/constants/documents';
import { READER_STRINGS } from '@/constants/strings/library';
import { useColors } from '@/hooks/useColors';
import type { Highlight } from '@/models/highlight';
import { HIGHLIGHT_TOKENS } from './highlightColors';

interface HighlightRowProps {
  highlight: Highlight;
  onPress(): void;
  onDelete(): void;
}

export function HighlightRow({ highlight, onPress, onDelete }: HighlightRowProps): ReactElement {
  const { page, text, color, rects } = highlight;
  const colors = useColors();
  const pageLabel = READER_STRINGS.formatPage(page);
  const location =
    rects.length > 0 ? pageLabel : `${pageLabel} · ${READER_STRINGS.textNotInEdition}`;
  return (
    <View className="mb-2 flex-row items-center overflow-hidden rounded-xl bg-surface pr-1">
      <Touchable
        isFlexible
        accessibilityLabel={`${location}, ${READER_STRINGS.colors[color]}: ${text}`}
        className="flex-row gap-3 p-3"
        onPress={onPress}
      >
        <View
          className="w-1.5 rounded-full"
          style={{ backgroundColor: colors[HIGHLIGHT_TOKENS[color]] }}
        />
        <View className="flex-1">
          <AppText variant="titleSmall" color="primary">
            {location}
          </AppText>
          <AppText variant="bodyMedium">
            {text.length < MAX_HIGHLIGHT_TEXT_LENGTH ? text : `${text}…`}
          </AppText>
        </View>
      </Touchable>
      <IconAction
        icon="delete-outline"
        label={READER_STRINGS.formatDeleteHighlight(text)}
        color="onSurfaceVariant"
        onPress={onDelete}
      />
    </View>
  );
}
