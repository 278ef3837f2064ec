import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import { Glyph } from '@/components/primitives/Icon';
import { IconAction } from '@/components/primitives/IconAction';
import { Touchable } from '@/components/primitives/Touchable';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { READER_STRINGS } from '@/constants/strings/library';
import { HIGHLIGHT_COLORS, type HighlightColor } from '@/models/highlight';
import { HIGHLIGHT_TOKENS } from './highlightColors';
import { PAGE_COLORS } from './PageOverlay';

interface HighlightToolsProps {
  hint: string;
  color: HighlightColor;
  onColorChange(color: HighlightColor): void;
  onOpenList(): void;
}

/** Shown in highlight mode. */
export function HighlightTools({
  hint,
  color,
  onColorChange,
  onOpenList,
}: HighlightToolsProps): ReactElement {
  return (
    <View className="flex-row items-center pl-2">
      <AppText variant="bodySmall" color="onSurfaceVariant" className="flex-1">
        {hint}
      </AppText>
      <View
        role="radiogroup"
        accessibilityLabel={READER_STRINGS.highlightColor}
        className="flex-row"
      >
        {HIGHLIGHT_COLORS.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === color}
            accessibilityLabel={READER_STRINGS.colors[option]}
            borderRadius={TOUCH_TARGET_SIZE / 2}
            className="w-12 items-center justify-center"
            onPress={() => onColorChange(option)}
          >
            <View
              className="h-9 w-9 items-center justify-center rounded-full"
              style={{ backgroundColor: PAGE_COLORS[HIGHLIGHT_TOKENS[option]] }}
            >
              {option === color && <Glyph name="check" size={20} color={PAGE_COLORS.onSurface} />}
            </View>
          </Touchable>
        ))}
      </View>
      <IconAction
        icon="format-list-bulleted"
        label={READER_STRINGS.highlightsTitle}
        onPress={onOpenList}
      />
    </View>
  );
}
