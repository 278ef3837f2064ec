import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/primitives/AppText';
import { SCREEN_PADDING } from '@/constants/layout';
import { READER_STRINGS } from '@/constants/strings/library';
import { selectLines } from '@/domain/documents/highlights';
import type { BlockParts } from '@/domain/documents/reflow';
import { buildParagraphRuns } from '@/domain/documents/textRuns';
import type { ParagraphBlock } from '@/models/documentText';
import { type FlowProps, hasSameContent } from './modeProps';
import { PassageBar } from './PassageBar';
import { RunText } from './RunText';

/** In dp. */
const INDENT_PER_DEPTH = 14;

/** `size` is relative to the text size; the other figures to the resulting font size. */
const KIND_STYLES = {
  paragraph: { variant: 'bodyLarge', color: 'onSurface', size: 1, leading: 1.5, gapAbove: 0.4 },
  heading: { variant: 'titleMedium', color: 'primary', size: 1, leading: 1.35, gapAbove: 0.8 },
  caption: { variant: 'bodyLarge', color: 'onSurface', size: 0.85, leading: 1.35, gapAbove: 0.6 },
} as const;
const GAP_BELOW = 0.4;

function Paragraph(props: FlowProps & { parts: BlockParts<ParagraphBlock> }): ReactElement {
  const { parts, getMarks, onToggleHighlight, textSize } = props;
  const { kind, depth } = parts[0].block;
  const { variant, color, size, leading, gapAbove } = KIND_STYLES[kind];
  const fontSize = size * textSize;
  const runs = buildParagraphRuns(parts, getMarks);
  const restingRole = kind === 'heading' ? 'heading' : undefined;
  const selections = parts.map(({ page, block }) => selectLines(page, block));

  return (
    <>
      <AppText
        variant={variant}
        color={color}
        role={onToggleHighlight ? 'button' : restingRole}
        accessibilityHint={runs[0]?.isRevoked ? READER_STRINGS.revoked : undefined}
        onPress={onToggleHighlight && (() => onToggleHighlight(selections))}
        style={{
          fontSize,
          lineHeight: Math.round(leading * fontSize),
          paddingTop: Math.round(gapAbove * fontSize),
          paddingBottom: Math.round(GAP_BELOW * fontSize),
          paddingLeft: SCREEN_PADDING + depth * INDENT_PER_DEPTH,
          paddingRight: SCREEN_PADDING,
        }}
      >
        <RunText runs={runs} />
      </AppText>
      <PassageBar parts={parts} getMarks={getMarks} />
    </>
  );
}

export const FlowParagraph = memo(Paragraph, hasSameContent);
