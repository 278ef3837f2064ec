import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import { Glyph, Icon } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { ROW_RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { READER_STRINGS } from '@/constants/strings/library';
import { HIGHLIGHT_COLORS, type HighlightColor } from '@/models/highlight';
import { HIGHLIGHT_TOKENS } from './highlightColors';
import { PAGE_COLORS } from './PageOverlay';

interface HighlightToolsProps {
  /** Null outside highlight mode. */
  color: HighlightColor | null;
  onColorChange(color: HighlightColor | null): void;
}

/** The switch for highlight mode, and the colours. Choosing a colour also turns the mode on. */
export function HighlightTools({ color, onColorChange }: HighlightToolsProps): ReactElement {
  const isOn = color !== null;
  const modeClassName = isOn
    ? 'border-primaryContainer bg-primaryContainer'
    : 'border-outline bg-transparent';
  return (
    <View className="flex-row items-center justify-between pl-3 pr-1">
      <View className="shrink">
        <Touchable
          role="switch"
          aria-checked={isOn}
          accessibilityLabel={READER_STRINGS.highlightMode}
          borderRadius={ROW_RADIUS}
          className="justify-center"
          onPress={() => onColorChange(isOn ? null : HIGHLIGHT_COLORS[0])}
        >
          <View
            className={`min-h-9 flex-row items-center gap-1.5 rounded-lg border px-3 ${modeClassName}`}
          >
            <Icon name="marker" size={18} color="primary" />
            <AppText
              variant="labelMedium"
              color={isOn ? 'onPrimaryContainer' : 'onSurface'}
              className="shrink"
            >
              {READER_STRINGS.highlightMode}
            </AppText>
          </View>
        </Touchable>
      </View>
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
    </View>
  );
}
