import { type RouteProp, useRoute } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useId } from 'react';
import { Keyboard, View } from 'react-native';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { Icon } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { LEG_LOG_STRINGS as STRINGS } from '@/constants/strings/legLog';
import { useSettings } from '@/hooks/settings/useSettings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { LegLog } from '@/models/legLog';
import type { Leg } from '@/models/roster';
import type { LegLogResult } from '@/models/routes/logbookRoutes';
import { describeLegLog } from './describeLegLog';
import { joinFacts } from './joinFacts';

type FormRoute = RouteProp<Record<string, { legLogResult?: LegLogResult } | undefined>>;

interface LegLogFieldsProps {
  /** Null while its airports or times are incomplete. */
  leg: Leg | null;
  onChange(log: LegLog | undefined): void;
}

/** A row of the entry form that summarises a leg's log, and opens its fields on a screen. */
export function LegLogFields({ leg, onChange }: LegLogFieldsProps): ReactElement {
  const navigation = useAppNavigation();
  const { key: formRouteKey, params } = useRoute<FormRoute>();
  const { crewRole } = useSettings();
  const fieldId = useId();
  const result = params?.legLogResult;
  const reportLog = useEffectEvent(onChange);
  useEffect(() => {
    if (result?.fieldId === fieldId) reportLog(result.log);
  }, [result, fieldId]);

  function openFields(): void {
    Keyboard.dismiss();
    if (leg) navigation.navigate('LegLogDraft', { leg, formRouteKey, fieldId });
  }

  const summary = leg
    ? joinFacts(describeLegLog(leg.log, crewRole)) || STRINGS.emptySummary
    : STRINGS.needsLeg;
  return (
    <View>
      <Touchable
        accessibilityLabel={STRINGS.entryPoint}
        accessibilityHint={summary}
        disabled={!leg}
        borderRadius={8}
        onPress={openFields}
        className="flex-row items-center gap-3 py-1"
      >
        <Icon name="notebook-outline" color={leg ? 'primary' : 'onSurfaceVariant'} />
        <FieldLabel label={STRINGS.entryPoint} hint={summary} />
        {leg && <Icon name="chevron-right" />}
      </Touchable>
    </View>
  );
}
