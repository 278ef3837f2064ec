import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Size } from '@/domain/documents/viewport';
import { useTextSize } from '@/hooks/library/useTextSize';
import type { ModeProps } from './modeProps';
import { TextFlow } from './TextFlow';

/** Mounts the text anew at the reader's position when that is far away or the lines wrap differently. */
export function TextMode(props: ModeProps): ReactElement {
  const [textSize] = useTextSize();
  const [size, setSize] = useState<Size | null>(null);
  const [jumpCount, setJumpCount] = useState(0);
  const { fontScale } = useWindowDimensions();

  return (
    <View
      testID="reader-text"
      className="flex-1 bg-surface"
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen can report a size of zero.
        if (layout.width > 0) setSize(layout);
      }}
    >
      {size && (
        <TextFlow
          key={`${jumpCount}:${size.width}:${textSize * fontScale}`}
          {...props}
          size={size}
          textSize={textSize}
          onDistantFocus={() => setJumpCount(jumpCount + 1)}
        />
      )}
    </View>
  );
}
