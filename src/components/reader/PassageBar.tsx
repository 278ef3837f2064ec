import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GetPageMarks } from '@/domain/documents/pageMarks';
import type { PageBlock } from '@/domain/documents/passage';
import { isCovered } from '@/domain/documents/textRuns';

interface PassageBarProps {
  parts: readonly PageBlock[];
  getMarks: GetPageMarks;
}

/** Marks the margin of its parent while the paragraph or table is in the focused passage. */
export function PassageBar({ parts, getMarks }: PassageBarProps): ReactElement | null {
  const isInPassage = parts.some(({ page, block }) =>
    page.lines
      .slice(block.startLine, block.endLine)
      .some((line) => isCovered(line.rect, getMarks(page).passageRects)),
  );
  if (!isInPassage) return null;
  return <View testID="passage-bar" className="absolute bottom-0 left-0.5 top-0 w-1 bg-primary" />;
}
