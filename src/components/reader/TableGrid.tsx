import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { AppText } from '@/components/primitives/AppText';
import { selectLines } from '@/domain/documents/highlights';
import type { TableRow } from '@/domain/documents/tableRows';
import { getSpanWidth } from '@/domain/documents/tableWidths';
import { buildCellRuns } from '@/domain/documents/textRuns';
import type { TableCell } from '@/models/documentText';
import type { FlowProps } from './modeProps';
import { RunText } from './RunText';

const LEADING = 1.3;
/** Row labels stay in view while the table scrolls, unless they take more of it than this. */
const MAX_LABEL_WIDTH_RATIO = 0.6;

interface TableGridProps extends Omit<FlowProps, 'textSize'> {
  rows: readonly TableRow[];
  widths: readonly number[];
  availableWidth: number;
  isScrollable: boolean;
  fontSize: number;
}

export function TableGrid(props: TableGridProps): ReactElement {
  const { rows, widths, availableWidth, isScrollable, fontSize, getMarks, onToggleHighlight } =
    props;
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const labelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, scrollX.get()) }],
  }));
  const labelSpan = rows.at(-1)?.cells[0]?.columnSpan ?? 1;
  const hasFixedLabels =
    isScrollable && getSpanWidth(widths, 0, labelSpan) <= MAX_LABEL_WIDTH_RATIO * availableWidth;
  const isLabel = (cell: TableCell): boolean =>
    hasFixedLabels && cell.column + cell.columnSpan <= labelSpan;

  function renderCells(
    { page, lines, isHeader }: TableRow,
    rowIndex: number,
    cells: TableCell[],
  ): ReactElement[] {
    return cells.map((cell, cellIndex) => (
      <View
        key={cellIndex}
        className={`justify-center border-outlineVariant ${isHeader ? 'bg-background' : 'bg-surface'}`}
        style={{
          width: getSpanWidth(widths, cell.column, cell.columnSpan),
          borderRightWidth: cell.column + cell.columnSpan < widths.length ? 1 : 0,
          borderTopWidth: rowIndex > 0 && !cell.isSpanned ? 1 : 0,
        }}
      >
        <AppText
          variant={isHeader ? 'labelMedium' : 'bodyMedium'}
          onPress={onToggleHighlight && (() => onToggleHighlight([selectLines(page, lines)]))}
          className="px-[3px] py-1.5 text-center"
          style={{ fontSize, lineHeight: Math.round(LEADING * fontSize) }}
        >
          <RunText runs={buildCellRuns(page.lines, cell, getMarks(page))} />
        </AppText>
      </View>
    ));
  }

  return (
    <View className="mx-2.5 mt-1 overflow-hidden rounded-lg border border-outline">
      <Animated.ScrollView
        horizontal
        persistentScrollbar
        tabIndex={0}
        scrollEnabled={isScrollable}
        onScroll={handleScroll}
      >
        <View testID="flow-table">
          {rows.map((row, rowIndex) => (
            <View key={rowIndex} className="flex-row">
              {hasFixedLabels && (
                <Animated.View style={[{ flexDirection: 'row', zIndex: 1 }, labelStyle]}>
                  {renderCells(row, rowIndex, row.cells.filter(isLabel))}
                </Animated.View>
              )}
              {renderCells(
                row,
                rowIndex,
                row.cells.filter((cell) => !isLabel(cell)),
              )}
            </View>
          ))}
        </View>
      </Animated.ScrollView>
    </View>
  );
}
