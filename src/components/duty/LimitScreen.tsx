import type { ReactElement } from 'react';
import {
  CalculatorScreen,
  type CalculatorScreenProps,
} from '@/components/layouts/CalculatorScreen';
import { ACTIVE_DUTY_STRINGS } from '@/constants/strings/home';
import { getDeadline } from '@/hooks/duty/getDeadline';
import { useActiveDutyActions } from '@/hooks/duty/useActiveDuty';
import type { LimitForm } from '@/hooks/duty/useLimitForm';
import type { Regulation } from '@/models/settings';
import { ZonesCrossedField } from './DutyFields';
import { LIMIT_CARD_LABELS } from './LimitCard';

interface LimitScreenProps extends Pick<
  CalculatorScreenProps,
  'title' | 'citationId' | 'footer' | 'children'
> {
  form: LimitForm;
  /** The regulation that sets the rest after this duty. */
  regulation: Regulation | null;
}

/** A calculator whose result is a latest cut-off, which can be tracked on Home. */
export function LimitScreen({ form, regulation, ...screenProps }: LimitScreenProps): ReactElement {
  const { trackDuty } = useActiveDutyActions();
  const { outcome, zonesCrossed, setZonesCrossed } = form;
  const calculation = outcome.status === 'ready' ? outcome.calculation : null;
  return (
    <CalculatorScreen
      {...screenProps}
      outcome={outcome}
      cardLabels={LIMIT_CARD_LABELS}
      restFields={
        <ZonesCrossedField
          regulation={regulation}
          value={zonesCrossed}
          onChange={setZonesCrossed}
        />
      }
      secondaryAction={{
        icon: 'play-outline',
        label: ACTIVE_DUTY_STRINGS.track,
        disabled: !calculation || !getDeadline(calculation),
        onPress: () => calculation && trackDuty(calculation),
      }}
    />
  );
}
