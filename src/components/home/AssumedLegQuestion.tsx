import type { ReactElement } from 'react';
import { TODAY_STRINGS } from '@/constants/strings/today';
import type { ZoneClock } from '@/domain/time/clockDisplay';
import type { IndexedLeg } from '@/domain/today/dutyProgress';
import type { DutyActions } from '@/hooks/today/useDayActions';
import { useFormatRoute } from '@/hooks/today/useFormatRoute';
import { Question } from './cardParts';

interface AssumedLegQuestionProps {
  assumedLeg: IndexedLeg;
  /** Absent once the leg is too old to be corrected by the current time. */
  actions?: DutyActions;
  clock: ZoneClock;
}

/** Says that a leg without an actual on-block counts as flown on time. */
export function AssumedLegQuestion(props: AssumedLegQuestionProps): ReactElement {
  const { assumedLeg, actions, clock } = props;
  const { leg } = assumedLeg;
  const route = useFormatRoute()([leg]);
  const legActions = actions?.createLegActions(assumedLeg);
  return (
    <Question
      tone="info"
      message={TODAY_STRINGS.formatAssumedLeg(route, clock.formatTime(leg.endUtc))}
      answers={legActions && [legActions.markNotDeparted, legActions.recordOnBlock]}
    />
  );
}
