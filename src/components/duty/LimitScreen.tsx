import type { ReactElement } from 'react';
import {
  CalculatorScreen,
  type CalculatorScreenProps,
} from '@/components/layouts/CalculatorScreen';
import { TRACKING_STRINGS } from '@/constants/strings/today';
import { getDeadline } from '@/hooks/duty/getDeadline';
import type { LimitForm } from '@/hooks/duty/useLimitForm';
import { useTrackDuty } from '@/hooks/today/useTrackDuty';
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
  const trackDuty = useTrackDuty();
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
        label: TRACKING_STRINGS.track,
        disabled: !calculation || !getDeadline(calculation),
        onPress: () => calculation && trackDuty(calculation),
      }}
    />
  );
}
