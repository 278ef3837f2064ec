import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { DutyAlerts } from '@/components/duty/DutyAlerts';
import { DutyTimeline } from '@/components/duty/DutyTimeline';
import { AppButton } from '@/components/primitives/AppButton';
import { Banner } from '@/components/primitives/Banner';
import { CardText, ResultCard } from '@/components/results/ResultCard';
import { ACTIVE_DUTY_STRINGS } from '@/constants/strings/home';
import { type DutyDeadline, getDutyProgress } from '@/domain/duty/dutyDeadline';
import { formatDuration } from '@/domain/time/typedTime';
import { getDeadline } from '@/hooks/duty/getDeadline';
import { useActiveDuty, useActiveDutyActions } from '@/hooks/duty/useActiveDuty';
import { useCalculationClock, useClockDisplay } from '@/hooks/time/useClockDisplay';
import { useNowMin } from '@/hooks/time/useNowMin';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { CalculationOf, LimitedCalculation } from '@/models/calculationRecord';
import { getDutyEndTimeZone } from '@/models/calculationTimes';

/** The tracked duty, at the top of Home. */
export function ActiveDutyCard(): ReactElement | null {
  const activeDuty = useActiveDuty();
  const { stopTracking } = useActiveDutyActions();
  const deadline = activeDuty && getDeadline(activeDuty.calculation);
  if (!activeDuty || !deadline) return null;

  const { calculation, performedDuty } = activeDuty;
  if (performedDuty) {
    return (
      <FinishedCard performedDuty={performedDuty}>
        <CardActions actions={[{ label: ACTIVE_DUTY_STRINGS.dismiss, onPress: stopTracking }]} />
      </FinishedCard>
    );
  }
  return (
    <CountdownCard calculation={calculation} deadline={deadline}>
      <DutyAlerts isLive calculation={calculation} />
      <DutyTimeline calculation={calculation} hasNowMarker hasLabels={false} />
    </CountdownCard>
  );
}

interface CountdownCardProps {
  calculation: LimitedCalculation;
  deadline: DutyDeadline;
  /** Passed as children, these do not render again when the minute changes. */
  children: ReactElement[];
}

function CountdownCard({ calculation, deadline, children }: CountdownCardProps): ReactElement {
  const clock = useCalculationClock(calculation);
  const { phase, countdownMin } = getDutyProgress(deadline, useNowMin());
  const { label, caption } = ACTIVE_DUTY_STRINGS.phases[phase];
  return (
    <ResultCard
      label={label}
      aside={`${ACTIVE_DUTY_STRINGS.kindLabels[calculation.kind]} · ${clock.zoneLabel}`}
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Figure value={formatDuration(countdownMin)} caption={caption} />
        <View className="flex-row items-baseline gap-1">
          <CardText>{ACTIVE_DUTY_STRINGS.cutoffBy}</CardText>
          <CardText variant="titleLarge">{clock.formatTime(deadline.latestCutoffUtc)}</CardText>
        </View>
      </View>
      {phase === 'nearLimit' && (
        <Banner tone="warning" message={ACTIVE_DUTY_STRINGS.nearLimitWarning} />
      )}
      {phase === 'expired' && <Banner tone="error" message={ACTIVE_DUTY_STRINGS.expiredError} />}
      {children}
      <TrackingActions calculation={calculation} hasStarted={phase !== 'notStarted'} />
    </ResultCard>
  );
}

interface TrackingActionsProps {
  calculation: LimitedCalculation;
  hasStarted: boolean;
}

const TrackingActions = memo(function TrackingActions({
  calculation,
  hasStarted,
}: TrackingActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const { openCrewDuty, stopTracking } = useActiveDutyActions();
  const actions = [
    { label: ACTIVE_DUTY_STRINGS.details, onPress: () => navigation.navigate('ActiveDuty') },
    hasStarted
      ? { label: ACTIVE_DUTY_STRINGS.finish, onPress: () => openCrewDuty(calculation) }
      : { label: ACTIVE_DUTY_STRINGS.dismiss, onPress: stopTracking },
  ];
  return <CardActions actions={actions} />;
});

function FinishedCard(props: {
  performedDuty: CalculationOf<'duty'>;
  children: ReactElement;
}): ReactElement {
  const { performedDuty, children } = props;
  const { dutyMin, dutyEndUtc, minimumRest } = performedDuty.outputs;
  const clock = useClockDisplay(getDutyEndTimeZone(performedDuty), dutyEndUtc);
  return (
    <ResultCard label={ACTIVE_DUTY_STRINGS.finishedLabel} aside={clock.formatDateTime(dutyEndUtc)}>
      <Figure value={formatDuration(dutyMin)} caption={ACTIVE_DUTY_STRINGS.finishedCaption} />
      {minimumRest && (
        <CardText variant="bodyLarge">
          {ACTIVE_DUTY_STRINGS.formatNextReport(
            clock.formatDateTime(minimumRest.earliestReportUtc),
          )}
        </CardText>
      )}
      {children}
    </ResultCard>
  );
}

function Figure({ value, caption }: { value: string; caption: string }): ReactElement {
  return (
    <View className="shrink flex-row flex-wrap items-baseline gap-x-1.5">
      <CardText testID="active-duty-figure" variant="displayMedium" maxFontSizeMultiplier={1.2}>
        {value}
      </CardText>
      <CardText>{caption}</CardText>
    </View>
  );
}

function CardActions({ actions }: { actions: { label: string; onPress(): void }[] }): ReactElement {
  return (
    <View className="-mx-3 -mb-3 -mt-1 flex-row justify-end">
      {actions.map((action) => (
        <AppButton key={action.label} mode="text" color="onResultCard" {...action} />
      ))}
    </View>
  );
}
