import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppButton } from '@/components/primitives/AppButton';
import { AppText } from '@/components/primitives/AppText';
import { READER_STRINGS } from '@/constants/strings/library';
import { selectLines } from '@/domain/documents/highlights';
import type { BlockParts } from '@/domain/documents/reflow';
import { listTableRows } from '@/domain/documents/tableRows';
import { getColumnWidths, getSpanWidth } from '@/domain/documents/tableWidths';
import { buildCellRuns } from '@/domain/documents/textRuns';
import type { PageRect, TableBlock } from '@/models/documentText';
import { type FlowProps, hasSameContent } from './modeProps';
import { PageLinkCard } from './PageLinkCard';
import { PassageBar } from './PassageBar';
import { TableGrid } from './TableGrid';

const FONT_SIZE_RATIO = 0.78;
/** In dp: what the padding and border of a cell, and the margin and border of the table, take. */
const CELL_INSET = 7;
const TABLE_INSET = 22;

interface FlowTableProps extends FlowProps {
  parts: BlockParts<TableBlock>;
  width: number;
  onOpenPage(page: number, rects: PageRect[]): void;
}

/** Draws the table as a grid that scrolls sideways, or as a link when its cells are not known. */
function Table(props: FlowTableProps): ReactElement {
  const { parts, width, textSize, getMarks, onToggleHighlight, onOpenPage } = props;
  const { fontScale } = useWindowDimensions();
  const [{ page: firstPage, block: firstBlock }] = parts;
  const openPage = (): void =>
    onOpenPage(
      firstPage.number,
      selectLines(firstPage, firstBlock).lines.map((line) => line.rect),
    );
  const passageBar = <PassageBar parts={parts} getMarks={getMarks} />;

  if (firstBlock.rows.length === 0) {
    const runs = buildCellRuns(firstPage.lines, firstBlock, getMarks(firstPage));
    const message = READER_STRINGS.describeLinkedTable(
      runs.some((run) => run.isMatch),
      runs.some((run) => run.color),
    );
    return (
      <>
        <PageLinkCard icon="table" page={firstPage.number} message={message} onPress={openPage} />
        {passageBar}
      </>
    );
  }

  const fontSize = FONT_SIZE_RATIO * textSize;
  const availableWidth = width - TABLE_INSET;
  const widths = getColumnWidths(parts, {
    fontSize: fontSize * fontScale,
    padding: CELL_INSET,
    availableWidth,
  });
  const isScrollable = getSpanWidth(widths, 0, widths.length) > availableWidth + 1;

  return (
    <>
      <TableGrid
        rows={listTableRows(parts)}
        {...{ widths, availableWidth, isScrollable, fontSize, getMarks, onToggleHighlight }}
      />
      <View className="flex-row flex-wrap items-center justify-end pl-4 pr-1">
        {isScrollable && (
          <AppText variant="bodySmall" color="onSurfaceVariant" className="grow">
            {READER_STRINGS.scrollTable}
          </AppText>
        )}
        <AppButton
          mode="text"
          label={READER_STRINGS.formatSeeOnPage(firstPage.number)}
          onPress={openPage}
        />
      </View>
      {passageBar}
    </>
  );
}

export const FlowTable = memo(Table, hasSameContent);
