import type { ReactElement } from 'react';
import { CrewDutyCard } from '@/components/duty/CrewDutyCard';
import { CrewRestCard } from '@/components/duty/CrewRestCard';
import { LimitCard } from '@/components/duty/LimitCard';
import { SplitDutyCard } from '@/components/duty/SplitDutyCard';
import { FlightCard } from '@/components/flight/FlightCard';
import type { Finding } from '@/domain/roster/results';
import type { Calculation } from '@/models/calculationRecord';

interface CalculationCardProps {
  calculation: Calculation;
  /** Whether to show the countdown and the marker for now. A saved record shows its date. */
  isLive: boolean;
  /** What the roster says of a duty. */
  findings?: readonly Finding[];
}

export function CalculationCard({ calculation, ...props }: CalculationCardProps): ReactElement {
  switch (calculation.kind) {
    case 'rbac117':
    case 'appE':
    case 'taxi':
      return <LimitCard calculation={calculation} {...props} />;
    case 'split':
      return <SplitDutyCard calculation={calculation} {...props} />;
    case 'duty':
      return <CrewDutyCard calculation={calculation} {...props} />;
    case 'rest':
      return <CrewRestCard calculation={calculation} isLive={props.isLive} />;
    case 'flight':
      return <FlightCard calculation={calculation} />;
  }
}
