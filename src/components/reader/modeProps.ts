import type { GetPageMarks } from '@/domain/documents/pageMarks';
import type { ToggleHighlight } from '@/hooks/library/useHighlighter';
import type { OpenedDocument } from '@/hooks/library/useOpenedDocument';
import type { Reader } from '@/hooks/library/useReader';

/** What the text mode and the page mode both draw from. */
export interface ModeProps {
  opened: OpenedDocument;
  reader: Reader;
  getMarks: GetPageMarks;
  /** Undefined outside highlight mode. */
  onToggleHighlight: ToggleHighlight | undefined;
}

/** The props of an item of the text mode. They keep their identity while the text scrolls. */
export interface FlowProps extends Pick<ModeProps, 'getMarks' | 'onToggleHighlight'> {
  textSize: number;
}

type ItemProps = FlowProps & { parts: readonly unknown[] };

/** `parts` is a new array whenever a page is added, but changes only by gaining or losing a part. */
export function hasSameContent(previous: ItemProps, next: ItemProps): boolean {
  return (
    previous.parts.length === next.parts.length &&
    previous.getMarks === next.getMarks &&
    previous.onToggleHighlight === next.onToggleHighlight
  );
}
