import type { ReactElement } from 'react';
import { CrewDutyCard } from '@/components/duty/CrewDutyCard';
import { CrewRestCard } from '@/components/duty/CrewRestCard';
import { LimitCard } from '@/components/duty/LimitCard';
import { SplitDutyCard } from '@/components/duty/SplitDutyCard';
import { FlightCard } from '@/components/flight/FlightCard';
import type { Calculation } from '@/models/calculationRecord';

interface CalculationCardProps {
  calculation: Calculation;
  /** Whether to show the countdown and the marker for now. A saved record shows its date. */
  isLive: boolean;
}

export function CalculationCard({ calculation, isLive }: CalculationCardProps): ReactElement {
  switch (calculation.kind) {
    case 'rbac117':
    case 'appE':
    case 'taxi':
      return <LimitCard calculation={calculation} isLive={isLive} />;
    case 'split':
      return <SplitDutyCard calculation={calculation} isLive={isLive} />;
    case 'duty':
      return <CrewDutyCard calculation={calculation} />;
    case 'rest':
      return <CrewRestCard calculation={calculation} isLive={isLive} />;
    case 'flight':
      return <FlightCard calculation={calculation} />;
  }
}
