import type { ReactElement } from 'react';
import { TRACKING_STRINGS } from '@/constants/strings/today';
import type { LimitForm } from '@/hooks/duty/dutyOutcome';
import { getDeadline } from '@/hooks/duty/getDeadline';
import { useTrackDuty } from '@/hooks/today/useTrackDuty';
import { DutyScreen, type DutyScreenProps } from './DutyScreen';
import { LatestDepartureAccordion } from './LatestDepartureAccordion';
import { LIMIT_CARD_LABELS } from './LimitCard';

interface LimitScreenProps extends Pick<
  DutyScreenProps,
  'title' | 'recordTitle' | 'citationId' | 'footer' | 'children'
> {
  form: LimitForm;
}

/** A calculator whose result is a latest cut-off, which can be tracked on Home. */
export function LimitScreen(props: LimitScreenProps): ReactElement {
  const trackDuty = useTrackDuty();
  const { outcome } = props.form;
  const calculation = outcome.status === 'ready' ? outcome.calculation : null;
  const trackAction = {
    icon: 'play-outline',
    label: TRACKING_STRINGS.track,
    disabled: !calculation || !getDeadline(calculation),
    onPress: () => calculation && trackDuty(calculation),
  } as const;
  return (
    <DutyScreen
      {...props}
      // A result cites first the table or article that it used.
      citationId={calculation?.outputs.citationIds[0] ?? props.citationId}
      cardLabels={LIMIT_CARD_LABELS}
      secondaryAction={trackAction}
      nextStep={<LatestDepartureAccordion calculation={calculation} trackAction={trackAction} />}
    />
  );
}
