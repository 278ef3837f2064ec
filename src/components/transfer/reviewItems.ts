import type { LineProblem } from '@/domain/import/lineProblem';
import type { ReviewRow } from '@/domain/import/reviewImport';
import type { ReviewedImport } from '@/hooks/transfer/useImportReview';

export const REVIEW_FILTERS = ['all', 'findings', 'new', 'changed', 'removed', 'problems'] as const;
export type ReviewFilter = (typeof REVIEW_FILTERS)[number];
export type ReviewItem = ReviewRow | LineProblem;

export function selectItems({ rows, parsed }: ReviewedImport, filter: ReviewFilter): ReviewItem[] {
  switch (filter) {
    case 'all':
      return rows;
    case 'problems':
      return parsed.problems;
    case 'findings':
      return rows.filter(({ findings }) => findings.length > 0);
    default:
      return rows.filter(({ status }) => status === filter);
  }
}
