import { type ReactElement, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import { CONTENT_MAX_WIDTH } from '@/constants/layout';
import { READER_STRINGS } from '@/constants/strings/library';
import { formatHeading, getContextHeading } from '@/domain/documents/outline';
import { focusOnRects } from '@/domain/documents/readerFocus';
import type { FlowItem } from '@/domain/documents/reflow';
import type { Size } from '@/domain/documents/viewport';
import { useTextScroll } from '@/hooks/library/useTextScroll';
import type { PageRect } from '@/models/documentText';
import { FlowParagraph } from './FlowParagraph';
import { FlowTable } from './FlowTable';
import type { ModeProps } from './modeProps';
import { PageLinkCard } from './PageLinkCard';
import { ReadFailedState } from './ReadFailedState';

/** A match is shown this fraction of the view's height down, so that its context is seen too. */
const MATCH_INSET_RATIO = 0.3;
const KEEP_VISIBLE_CONTENT = { minIndexForVisible: 0 };

interface TextFlowProps extends ModeProps {
  size: Size;
  textSize: number;
  /** The focus has moved outside the mounted pages. */
  onDistantFocus(): void;
}

export function TextFlow(props: TextFlowProps): ReactElement {
  const { opened, reader, getMarks, onToggleHighlight, size, textSize, onDistantFocus } = props;
  const { file } = opened;
  const { position, focus } = reader;
  const scrollViewRef = useRef<ScrollView>(null);
  const shownFocus = useRef(focus);
  const [anchor] = useState(position);
  const isAtMatch = focus.kind === 'match' && position === focus.location;
  const inset = isAtMatch ? MATCH_INSET_RATIO * size.height : 0;
  const { pages, items, isPositioned, scrollToLocation, handleItemLayout, handleScroll } =
    useTextScroll({
      file,
      scrollViewRef,
      viewportHeight: size.height,
      anchor,
      anchorInset: inset,
      onPositionChange: reader.setPosition,
    });
  const followFocus = useEffectEvent(() => {
    if (shownFocus.current !== focus && !scrollToLocation(position, inset)) onDistantFocus();
    shownFocus.current = focus;
  });
  useLayoutEffect(() => followFocus(), [focus]);

  if (pages.status === 'failed') {
    return <ReadFailedState title={READER_STRINGS.pageFailedTitle} onRetry={pages.retryLoad} />;
  }

  const loadedPages = pages.status === 'loaded' ? pages.value : [];
  const currentPage = loadedPages.find(({ number }) => number === position.page);
  const heading = currentPage && getContextHeading(currentPage, position.lineIndex);
  // A fixed width keeps the measured heights valid until a new size mounts a new view.
  const width = Math.min(size.width, CONTENT_MAX_WIDTH);
  const openPage = (page: number, rects: PageRect[]): void =>
    reader.goToFocus(focusOnRects(file, page, rects), 'page');

  function renderItem(item: FlowItem): ReactElement {
    const flowProps = { getMarks, onToggleHighlight, textSize };
    if (item.type === 'paragraph') return <FlowParagraph parts={item.parts} {...flowProps} />;
    if (item.type === 'table') {
      return <FlowTable parts={item.parts} width={width} onOpenPage={openPage} {...flowProps} />;
    }
    const { number } = item.page;
    return (
      <PageLinkCard
        icon="image-outline"
        page={number}
        message={READER_STRINGS.imagePage}
        onPress={() => openPage(number, [])}
      />
    );
  }

  return (
    <View className={`flex-1 ${isPositioned ? 'opacity-100' : 'opacity-0'}`}>
      <AppText
        variant="titleSmall"
        color="primary"
        numberOfLines={1}
        testID="reader-context"
        className="w-full max-w-content shrink-0 self-center px-4 pb-1 pt-2.5"
      >
        {heading
          ? formatHeading(heading)
          : READER_STRINGS.formatPosition(position.page, file.pageCount)}
      </AppText>
      <ScrollView
        ref={scrollViewRef}
        testID="reader-scroll"
        tabIndex={0}
        maintainVisibleContentPosition={KEEP_VISIBLE_CONTENT}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // The indicator would show the position among the mounted pages, not in the document.
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
        contentContainerStyle={{ width, alignSelf: 'center' }}
      >
        {items.map((item) => (
          <View
            key={item.key}
            testID="flow-item"
            onLayout={({ nativeEvent }) => handleItemLayout(item.key, nativeEvent.layout.height)}
          >
            {renderItem(item)}
          </View>
        ))}
        {/* Lets the last paragraph scroll to the top. */}
        <View className="items-center pt-8" style={{ height: size.height }}>
          {loadedPages.at(-1)?.number === file.pageCount && (
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {READER_STRINGS.endOfDocument}
            </AppText>
          )}
        </View>
      </ScrollView>
    </View>
  );
}
