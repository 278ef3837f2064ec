import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { Footnote } from '@/components/layouts/Section';
import { ListRow } from '@/components/lists/ListRow';
import { AppButton } from '@/components/primitives/AppButton';
import { Banner } from '@/components/primitives/Banner';
import { MissingSettingsBanner } from '@/components/roster/MissingSettingsBanner';
import { COLUMN_STRINGS, REVIEW_STRINGS as STRINGS } from '@/constants/strings/import';
import { ROSTER_FORM_STRINGS } from '@/constants/strings/rosterForm';
import { addCodeKinds, type ImportDraft } from '@/domain/import/importDraft';
import { isLineSkipped, type LineProblem } from '@/domain/import/lineProblem';
import { PRE_FLIGHT_MIN } from '@/domain/rules/figures';
import type { ReviewedImport } from '@/hooks/transfer/useImportReview';
import { useImportSession } from '@/hooks/transfer/useImportSession';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { TableFormat } from '@/models/importFormat';
import { ReviewCard } from './ReviewCard';
import { ActivityCodes, UnknownAirports } from './ReviewQuestions';

export interface ReviewHeaderProps {
  draft: ImportDraft;
  review: ReviewedImport;
  keepsMissing: boolean;
  onKeepsMissingChange(keepsMissing: boolean): void;
  onShowProblems(): void;
}

function describeProblems(problems: readonly LineProblem[]): string {
  const skippedCount = problems.filter(isLineSkipped).length;
  const partialCount = problems.length - skippedCount;
  return [
    skippedCount > 0 && STRINGS.formatSkippedLines(skippedCount),
    partialCount > 0 && STRINGS.formatPartialLines(partialCount),
  ]
    .filter(Boolean)
    .join(' ');
}

function describeFormat({ content, clock, dateOrder }: TableFormat): string {
  return [
    COLUMN_STRINGS.contents[content],
    clock && ROSTER_FORM_STRINGS.clocks[clock],
    dateOrder && COLUMN_STRINGS.dateOrders[dateOrder],
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The summary, and everything about the file that the user may have to correct. */
export function ReviewHeader(props: ReviewHeaderProps): ReactElement {
  const { draft, review, keepsMissing, onKeepsMissingChange, onShowProblems } = props;
  const { input, airportChoices } = draft;
  const { entries, problems, codes, assumedReportCount } = review.parsed;
  const navigation = useAppNavigation();
  const { setDraft } = useImportSession();
  const canKeepMissing = keepsMissing || review.rows.some(({ status }) => status === 'removed');
  return (
    <>
      {entries.length === 0 && <Banner tone="error" message={STRINGS.nothingReadMessage} />}
      <ReviewCard review={review} />
      {entries.length > 0 && problems.length > 0 && (
        <Banner tone="warning" message={describeProblems(problems)}>
          <AppButton
            mode="text"
            color="warning"
            label={STRINGS.showProblems}
            onPress={onShowProblems}
          />
        </Banner>
      )}
      <UnknownAirports
        problems={problems}
        onChoose={(code, airport) =>
          setDraft({ input, airportChoices: { ...airportChoices, [code]: airport } })
        }
      />
      {entries.length > 0 && <MissingSettingsBanner missingSettings={review.missingSettings} />}
      {input.kind === 'table' && (
        <View className="overflow-hidden rounded-xl bg-surface">
          <ListRow
            hasChevron
            title={STRINGS.format}
            description={describeFormat(input.format)}
            onPress={() => navigation.navigate('ImportColumns', undefined, { pop: true })}
          />
        </View>
      )}
      <ActivityCodes
        codes={codes}
        onChange={(code, kind) =>
          setDraft({ input: addCodeKinds(input, { [code]: kind }), airportChoices })
        }
      />
      {canKeepMissing && (
        <View className="rounded-xl bg-surface px-4 py-1">
          <SwitchRow
            label={STRINGS.keepMissing}
            value={keepsMissing}
            onChange={onKeepsMissingChange}
          />
        </View>
      )}
      {assumedReportCount > 0 && (
        <Footnote>{STRINGS.formatAssumedReports(assumedReportCount, PRE_FLIGHT_MIN)}</Footnote>
      )}
    </>
  );
}
