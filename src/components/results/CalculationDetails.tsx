import type { ReactElement, ReactNode } from 'react';
import { CrewRestDetails } from '@/components/duty/CrewRestDetails';
import { DutyDetails } from '@/components/duty/DutyDetails';
import { FlightDetails } from '@/components/flight/FlightDetails';
import type { Calculation } from '@/models/calculationRecord';

interface CalculationDetailsProps {
  calculation: Calculation;
  /** The fields that change only the minimum rest. A saved record has none. */
  restFields?: ReactNode;
}

/** "Como foi calculado" and the secondary figures. */
export function CalculationDetails({
  calculation,
  restFields,
}: CalculationDetailsProps): ReactElement {
  if (calculation.kind === 'flight') return <FlightDetails calculation={calculation} />;
  if (calculation.kind === 'rest') return <CrewRestDetails calculation={calculation} />;
  return <DutyDetails calculation={calculation} restFields={restFields} />;
}
