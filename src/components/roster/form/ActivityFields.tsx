import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { LegLogFields } from '@/components/logbook/LegLogFields';
import { AppButton } from '@/components/primitives/AppButton';
import { AppText } from '@/components/primitives/AppText';
import { Banner } from '@/components/primitives/Banner';
import { Chip, ChipRow } from '@/components/primitives/Chip';
import { Icon } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { ACTIVITY_ICONS } from '@/components/roster/activityIcons';
import { ROSTER_FORM_STRINGS as STRINGS } from '@/constants/strings/rosterForm';
import { describeExcessiveDuration } from '@/domain/flight/excessiveDuration';
import { isPlaceholderAirport } from '@/domain/roster/airports';
import { isLegKind } from '@/domain/roster/isLegKind';
import { ACTIVITY_KINDS, type ActivityDraft } from '@/domain/rosterForm/entryDraft';
import type { OnBlockSuggestion } from '@/domain/rosterForm/suggestions';
import { getSpanMin } from '@/domain/time/instant';
import { formatDuration } from '@/domain/time/typedTime';
import type { FieldForm } from '@/hooks/roster/fieldForm';
import type { Activity } from '@/models/roster';
import { DateChip } from './DateChip';
import { type Cell, FieldRow } from './FieldRow';

interface ActivityProps {
  /** Narrowed to this activity's fields. */
  form: FieldForm;
  activity: ActivityDraft;
  /** Undefined while a field is missing or has an error. */
  resolvedActivity: Activity | undefined;
  /** "Etapa 2" */
  name: string;
  isOptional: boolean;
  isInitiallyExpanded: boolean;
  suggestion: OnBlockSuggestion | null;
}

/** Its props are plain data and constant actions, so a key renders only the rows that it changes. */
export const ActivityFields = memo(
  ActivityRow,
  (previousProps, props) => JSON.stringify(previousProps) === JSON.stringify(props),
);

/** One leg, ground activity or reserve: its cells in a row, and its details on request. */
function ActivityRow(props: ActivityProps): ReactElement {
  const { form, activity, resolvedActivity, name } = props;
  const [isExpanded, setIsExpanded] = useState(props.isInitiallyExpanded);
  const warning = resolvedActivity && describeLongLeg(resolvedActivity);
  return (
    <View className="border-b border-outlineVariant pb-3">
      <Touchable
        accessibilityLabel={STRINGS.formatDetails(name)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-2 px-3"
      >
        <Icon name={ACTIVITY_ICONS[activity.kind]} size={20} color="primary" />
        <AppText variant="labelLarge">{name}</AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={1} className="flex-1">
          {describePlaces(props)}
        </AppText>
        {resolvedActivity && (
          <AppText variant="labelLarge">{formatDuration(getSpanMin(resolvedActivity))}</AppText>
        )}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      <View className="gap-2 px-3">
        <FieldRow form={form} cells={listCells(activity, name)} />
        {warning && <Banner tone="warning" message={warning} />}
        <SuggestionChip {...props} />
        {isExpanded && <ActivityDetails {...props} />}
      </View>
    </View>
  );
}

function listCells({ key, kind }: ActivityDraft, name: string): Cell[] {
  const { legCells, groundCells } = STRINGS;
  const cells: Cell[] = isLegKind(kind)
    ? [
        { field: `${key}.origin`, label: legCells.origin },
        { field: `${key}.start`, label: legCells.start },
        { field: `${key}.destination`, label: legCells.destination },
        { field: `${key}.end`, label: legCells.end },
      ]
    : [
        { field: `${key}.origin`, label: groundCells.origin },
        { field: `${key}.start`, label: groundCells.start },
        { field: `${key}.end`, label: groundCells.end },
      ];
  return cells.map((cell) => ({
    ...cell,
    accessibilityLabel: STRINGS.formatCellLabel(cell.label, name),
  }));
}

/** The cities confirm the typed codes. */
function describePlaces({ form, activity: { key }, isOptional }: ActivityProps): string {
  if (isOptional) return STRINGS.optional;
  const { airports } = form.values;
  return [airports[`${key}.origin`], airports[`${key}.destination`]]
    .map((content) => content?.airport?.city ?? content?.airport?.name)
    .filter(Boolean)
    .join(' – ');
}

function describeLongLeg(activity: Activity): string | null {
  if (activity.kind !== 'leg') return null;
  const [origin, destination] = [activity.origin, activity.destination].map((airport) =>
    isPlaceholderAirport(airport) ? undefined : airport,
  );
  return describeExcessiveDuration(getSpanMin(activity), origin, destination);
}

function SuggestionChip({
  form,
  activity: { key },
  suggestion,
}: ActivityProps): ReactElement | null {
  if (!suggestion) return null;
  return (
    <View className="-my-2 flex-row justify-end">
      <Chip
        isLink
        icon="history"
        label={STRINGS.formatBlockSuggestion(suggestion.text, formatDuration(suggestion.blockMin))}
        onPress={() => {
          form.actions.dispatch({
            type: 'setTimeText',
            field: `${key}.end`,
            text: suggestion.text,
          });
          form.actions.advanceFocus(`${key}.end`);
        }}
      />
    </View>
  );
}

function ActivityDetails({ form, activity, resolvedActivity, name }: ActivityProps): ReactElement {
  const { key, kind } = activity;
  const labels = isLegKind(kind) ? STRINGS.legCells : STRINGS.groundCells;
  return (
    <View className="pt-1">
      <SegmentedChoice
        label={STRINGS.activityKind}
        values={ACTIVITY_KINDS}
        valueLabels={STRINGS.activityKinds}
        value={kind}
        onChange={(nextKind) =>
          form.actions.dispatch({ type: 'setActivityKind', key, kind: nextKind })
        }
      />
      <ChipRow>
        {(['start', 'end'] as const).map((part) => (
          <DateChip
            key={part}
            form={form}
            field={`${key}.${part}`}
            label={STRINGS.formatCellLabel(labels[part], name)}
            prefix={labels[part]}
          />
        ))}
      </ChipRow>
      {kind === 'leg' && (
        <LegLogFields
          leg={resolvedActivity?.kind === 'leg' ? resolvedActivity : null}
          onChange={(log) => form.actions.dispatch({ type: 'setLegLog', key, log })}
        />
      )}
      <View className="-mb-2 items-end">
        <AppButton
          mode="text"
          icon="delete-outline"
          color="error"
          label={STRINGS.formatRemove(name.toLowerCase())}
          onPress={() => form.actions.dispatch({ type: 'removeActivity', key })}
        />
      </View>
    </View>
  );
}
