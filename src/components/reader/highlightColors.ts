import type { ColorToken } from '@/constants/colors';
import type { HighlightColor } from '@/models/highlight';

export const HIGHLIGHT_TOKENS: Record<HighlightColor, ColorToken> = {
  yellow: 'highlightYellow',
  green: 'highlightGreen',
  pink: 'highlightPink',
};
