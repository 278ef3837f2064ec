import type { ReactElement } from 'react';
import { Banner } from '@/components/primitives/Banner';
import {
  CardText,
  ResultCard,
  ResultHeadline,
  type ResultStat,
  ResultStats,
} from '@/components/results/ResultCard';
import { FindingCountBadge } from '@/components/roster/StatusBadges';
import { REVIEW_STRINGS as STRINGS } from '@/constants/strings/import';
import { isLineSkipped } from '@/domain/import/lineProblem';
import { getImportDays } from '@/domain/import/plan/planImport';
import { formatDuration } from '@/domain/time/typedTime';
import { useSettings } from '@/hooks/settings/useSettings';
import type { ReviewedImport } from '@/hooks/transfer/useImportReview';
import { formatDayRange } from './formatDayRange';

/** An airline rounds each duty and standby, so its work total is a few minutes off. */
const WORK_TOLERANCE_MIN = 15;
const COUNTED_STATUSES = ['new', 'changed', 'removed', 'unchanged'] as const;

export function hasChanges({ rows }: ReviewedImport): boolean {
  return rows.some(({ status }) => status !== 'unchanged' && status !== 'kept');
}

function createStat(label: string, ownMin: number, fileMin: number | undefined): ResultStat {
  const detail =
    fileMin === undefined ? undefined : STRINGS.formatFileTotal(formatDuration(fileMin));
  return { label, value: formatDuration(ownMin), detail };
}

function describeStatuses({ rows }: ReviewedImport): string {
  return COUNTED_STATUSES.flatMap((status) => {
    const count = rows.filter((row) => row.status === status).length;
    return count > 0 ? STRINGS.statusCounts[status](count) : [];
  }).join(' · ');
}

/** What the file holds and would change, with our totals beside its own. */
export function ReviewCard({ review }: { review: ReviewedImport }): ReactElement | null {
  const { parsed, rows, totals } = review;
  const days = getImportDays(parsed, useSettings().baseTimeZone);
  if (!days) return null;
  const { flightMin = totals.flightMin, workMin = totals.workMin ?? 0 } = parsed.header ?? {};
  const totalsDiffer =
    flightMin !== totals.flightMin ||
    Math.abs(workMin - (totals.workMin ?? 0)) > WORK_TOLERANCE_MIN;
  const stats = [
    createStat(STRINGS.flight, totals.flightMin, parsed.header?.flightMin),
    totals.workMin === undefined
      ? { label: STRINGS.legs, value: STRINGS.formatNumber(totals.legCount) }
      : createStat(STRINGS.work, totals.workMin, parsed.header?.workMin),
  ];
  const entryCount = parsed.entries.length;
  return (
    <ResultCard
      label={formatDayRange(days)}
      aside={<FindingCountBadge findings={rows.flatMap(({ findings }) => findings)} />}
    >
      <ResultHeadline
        value={STRINGS.formatNumber(entryCount)}
        caption={STRINGS.formatEntryUnit(entryCount)}
      />
      <CardText>{hasChanges(review) ? describeStatuses(review) : STRINGS.nothingNew}</CardText>
      <ResultStats stats={stats} />
      {/* Skipped lines have their own banner, and explain the difference. */}
      {totalsDiffer && !parsed.problems.some(isLineSkipped) && (
        <Banner tone="warning" message={STRINGS.totalsDiffer} />
      )}
    </ResultCard>
  );
}
