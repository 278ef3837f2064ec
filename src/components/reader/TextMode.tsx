import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Size } from '@/domain/documents/viewport';
import { useTextSize } from '@/hooks/library/useTextSize';
import type { ModeProps } from './modeProps';
import { TextFlow } from './TextFlow';

/** Mounts the text anew at the reader's position whenever that jumps or the lines wrap differently. */
export function TextMode(props: ModeProps): ReactElement {
  const { focus } = props.reader;
  const [textSize] = useTextSize();
  const [size, setSize] = useState<Size | null>(null);
  const [jump, setJump] = useState({ focus, count: 0 });
  if (jump.focus !== focus) setJump({ focus, count: jump.count + 1 });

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
          key={`${jump.count}:${size.width}:${textSize}`}
          {...props}
          size={size}
          textSize={textSize}
        />
      )}
    </View>
  );
}
