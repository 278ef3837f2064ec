import { z } from 'zod';
import { pageRectSchema } from '@/models/documentText';

export const HIGHLIGHT_COLORS = ['yellow', 'green', 'pink'] as const;
export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

export const highlightSchema = z.object({
  id: z.string(),
  page: z.number().int().positive(),
  /** Empty when a new edition of the document no longer has `text`. */
  rects: z.array(pageRectSchema),
  text: z.string(),
  color: z.enum(HIGHLIGHT_COLORS),
  createdAt: z.iso.datetime(),
});
export type Highlight = z.infer<typeof highlightSchema>;

export const documentHighlightsSchema = z.object({
  /** The document's id. */
  id: z.string(),
  highlights: z.array(highlightSchema),
});
export type DocumentHighlights = z.infer<typeof documentHighlightsSchema>;
