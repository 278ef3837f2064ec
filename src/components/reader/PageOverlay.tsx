import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { COLORS } from '@/constants/colors';
import type { PageMarks } from '@/domain/documents/pageMarks';
import type { PageRect } from '@/models/documentText';
import { HIGHLIGHT_TOKENS } from './highlightColors';

/** A PDF page is white in both themes. */
export const PAGE_COLORS = COLORS.light;

function getRectStyle({ x, y, w, h }: PageRect): ViewStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${w * 100}%`,
    height: `${h * 100}%`,
  };
}

/** The marks of one page. It fills the page, so it shares the page's pan and zoom. */
export function PageOverlay({ marks }: { marks: PageMarks }): ReactElement {
  const { highlights, matchRects } = marks;
  const focusRects = [...marks.passageRects, ...marks.selectedMatchRects];
  return (
    <View style={styles.overlay}>
      {highlights.flatMap(({ id, rects, color }) =>
        rects.map((rect, rectIndex) => (
          <View
            key={`${id}:${rectIndex}`}
            testID={`highlight-${color}`}
            style={[
              getRectStyle(rect),
              styles.highlight,
              { backgroundColor: PAGE_COLORS[HIGHLIGHT_TOKENS[color]] },
            ]}
          />
        )),
      )}
      {matchRects.map((rect, rectIndex) => (
        <View key={rectIndex} testID="search-match" style={[getRectStyle(rect), styles.match]} />
      ))}
      {focusRects.map((rect, rectIndex) => (
        <View key={rectIndex} testID="focus-outline" style={getRectStyle(rect)}>
          <View style={styles.outline} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, mixBlendMode: 'multiply' },
  highlight: { opacity: 0.7 },
  match: { backgroundColor: PAGE_COLORS.primary, opacity: 0.25, borderRadius: 2 },
  outline: {
    position: 'absolute',
    inset: -4,
    borderWidth: 3,
    borderRadius: 6,
    borderColor: PAGE_COLORS.primary,
  },
});
