import { type ReactElement, useState } from 'react';
import { TODAY_ACTION_STRINGS, TODAY_STRINGS as STRINGS } from '@/constants/strings/today';
import type { ZoneClock } from '@/domain/time/clockDisplay';
import type { LegState } from '@/domain/today/dayState';
import { listDroppableLegs } from '@/domain/today/legChanges';
import { getLeg } from '@/domain/today/spans';
import { selectInterruptionAction } from '@/hooks/today/selectInterruptionAction';
import { type DayAction, type DutyActions, useDutyActions } from '@/hooks/today/useDayActions';
import { useFormatRoute } from '@/hooks/today/useFormatRoute';
import { AssumedLegQuestion } from './AssumedLegQuestion';
import { CardActions } from './CardActions';
import { Question } from './cardParts';
import { DelayDialog } from './DelayDialog';

/** The buttons of a duty with legs to fly, then any question about a time that was not recorded. */
export function LegControls({ state, clock }: { state: LegState; clock: ZoneClock }): ReactElement {
  const { entry, forecast, result, currentLeg, assumedLeg, isInterruptionRunning } = state;
  const [isDelayOpen, setIsDelayOpen] = useState(false);
  const formatRoute = useFormatRoute();
  const actions = useDutyActions(entry, result, forecast);
  const legActions = actions.createLegActions(currentLeg);
  const dropActions = useDropActions(state, actions, clock);
  const expectedLeg = getLeg(forecast, currentLeg.legIndex);
  const isInFlight = expectedLeg.progress !== undefined;
  const recordTime = isInFlight ? legActions.recordOnBlock : legActions.recordOffBlock;
  const overdueMessage = isInFlight
    ? STRINGS.formatOverdueOnBlock(clock.formatTime(currentLeg.leg.endUtc))
    : STRINGS.formatOverdueOffBlock(clock.formatTime(currentLeg.leg.startUtc));
  return (
    <>
      <CardActions
        primary={isInterruptionRunning ? actions.endInterruption : recordTime}
        secondary={{
          label: TODAY_ACTION_STRINGS.delay,
          icon: 'clock-plus-outline',
          onPress: () => setIsDelayOpen(true),
        }}
        menu={[
          isInterruptionRunning && recordTime,
          !isInFlight && selectInterruptionAction(state, actions),
          actions.addLeg,
          ...dropActions,
          !isInFlight && { ...actions.endDuty, label: TODAY_ACTION_STRINGS.endDutyEarly },
          actions.copySummary,
          actions.openEntry,
        ]}
      />
      {state.isOverdue && !isInterruptionRunning && (
        <Question tone="warning" message={overdueMessage} answers={[legActions.recordOnTime]} />
      )}
      {assumedLeg && !state.isOverdue && !isInterruptionRunning && (
        <AssumedLegQuestion assumedLeg={assumedLeg} actions={actions} clock={clock} />
      )}
      {isDelayOpen && (
        <DelayDialog
          route={formatRoute([expectedLeg])}
          expectedUtc={isInFlight ? expectedLeg.endUtc : expectedLeg.startUtc}
          clock={clock}
          onSubmit={actions.delayLegs}
          onDismiss={() => setIsDelayOpen(false)}
        />
      )}
    </>
  );
}

/** A route that is flown twice is told apart by its expected off-block. */
function useDropActions(state: LegState, actions: DutyActions, clock: ZoneClock): DayAction[] {
  const formatRoute = useFormatRoute();
  const legs = listDroppableLegs(state.forecast, state.currentLeg.legIndex);
  return legs.map(({ leg, legIndex }) => {
    const route = formatRoute([leg]);
    const isRepeated = legs.filter((other) => formatRoute([other.leg]) === route).length > 1;
    const legName = isRepeated ? `${route} ${clock.formatTime(leg.startUtc)}` : route;
    return actions.createDropLegAction(legIndex, legName);
  });
}
