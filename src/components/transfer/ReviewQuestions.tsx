import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AirportPicker } from '@/components/airports/AirportPicker';
import { ChoiceDialog } from '@/components/forms/ChoiceList';
import { Accordion } from '@/components/layouts/Accordion';
import { Footnote } from '@/components/layouts/Section';
import { ListRow } from '@/components/lists/ListRow';
import { REVIEW_STRINGS as STRINGS } from '@/constants/strings/import';
import type { CodeReading } from '@/domain/import/activityCodes';
import type { LineProblem } from '@/domain/import/lineProblem';
import type { Airport } from '@/models/airport';
import { type ActivityKind, activityKindSchema } from '@/models/importFormat';
import { RowSection } from './RowSection';

/** A wrongly mapped column has thousands of distinct values. */
const MAX_CODE_COUNT = 40;
const MAX_AIRPORT_COUNT = 5;
const MAX_NAMED_CODE_COUNT = 3;

function MoreCodesNote({ count }: { count: number }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View className="px-4 pb-2">
      <Footnote>{STRINGS.formatMoreCodes(count)}</Footnote>
    </View>
  );
}

interface UnknownAirportsProps {
  problems: readonly LineProblem[];
  onChoose(code: string, airport: Airport): void;
}

/** Lets the user say which airport each unknown code is. */
export function UnknownAirports({ problems, onChoose }: UnknownAirportsProps): ReactElement {
  const [editedCode, setEditedCode] = useState<string | null>(null);
  const codes = [
    ...new Set(problems.filter(({ code }) => code === 'unknownAirport').map(({ value }) => value)),
  ];
  return (
    <>
      {codes.length > 0 && (
        <RowSection title={STRINGS.unknownAirportsTitle}>
          {codes.slice(0, MAX_AIRPORT_COUNT).map((code) => (
            <ListRow
              key={code}
              icon="map-marker-question-outline"
              title={code}
              value={STRINGS.choose}
              onPress={() => setEditedCode(code)}
            />
          ))}
          <MoreCodesNote count={codes.length - MAX_AIRPORT_COUNT} />
        </RowSection>
      )}
      {editedCode !== null && (
        <AirportPicker
          title={STRINGS.formatAirportQuestion(editedCode)}
          initialQuery={editedCode}
          onChange={(airport) => onChoose(editedCode, airport)}
          onDismiss={() => setEditedCode(null)}
        />
      )}
    </>
  );
}

interface ActivityCodesProps {
  codes: readonly CodeReading[];
  onChange(code: string, kind: ActivityKind): void;
}

/** Says how each activity code was read, the assumed ones first, and lets the user correct it. */
export function ActivityCodes({ codes, onChange }: ActivityCodesProps): ReactElement | null {
  const [edited, setEdited] = useState<CodeReading | null>(null);
  if (codes.length === 0) return null;
  const assumed = codes.filter(({ isAssumed }) => isAssumed);
  const assumedTexts = assumed
    .slice(0, MAX_NAMED_CODE_COUNT)
    .map(({ code, kind }) => `${code} = ${STRINGS.kinds[kind].toLowerCase()}`);
  const assumedText = [
    ...assumedTexts,
    ...(assumed.length > MAX_NAMED_CODE_COUNT ? ['…'] : []),
  ].join(', ');
  const sortedCodes = [...assumed, ...codes.filter(({ isAssumed }) => !isAssumed)];
  return (
    <Accordion
      icon="tag-text-outline"
      title={STRINGS.codesTitle}
      description={
        assumed.length > 0 ? STRINGS.formatAssumedCodes(assumedText, assumed.length) : undefined
      }
    >
      <View>
        <View className="-mx-4 -mb-3">
          {sortedCodes.slice(0, MAX_CODE_COUNT).map((reading) => (
            <ListRow
              key={reading.code}
              title={reading.code}
              description={reading.isAssumed ? STRINGS.assumed : undefined}
              value={STRINGS.kinds[reading.kind]}
              onPress={() => setEdited(reading)}
            />
          ))}
          <MoreCodesNote count={codes.length - MAX_CODE_COUNT} />
        </View>
        {edited && (
          <ChoiceDialog
            label={STRINGS.formatCodeQuestion(edited.code)}
            values={activityKindSchema.options}
            valueLabels={STRINGS.kinds}
            value={edited.kind}
            onChange={(kind) => onChange(edited.code, kind)}
            onDismiss={() => setEdited(null)}
          />
        )}
      </View>
    </Accordion>
  );
}
