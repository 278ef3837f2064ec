import { LEG_LOG_STRINGS as STRINGS } from '@/constants/strings/legLog';
import type { LegLog } from '@/models/legLog';
import type { CrewRole } from '@/models/settings';

/** Returns those of "LA3000", "PR-ZZA", "A320", "Copiloto" and "1 pouso" that `log` has. */
export function describeLegLog(
  log: LegLog | undefined,
  crewRole: CrewRole,
  nightLandingCount = 0,
): string[] {
  const { flightNumber, registration, aircraftType, role, landingCount = 0 } = log ?? {};
  const pilotFacts = [
    role && STRINGS.roles[role],
    landingCount > 0 ? STRINGS.formatLandingCount(landingCount, nightLandingCount) : undefined,
  ];
  return [
    flightNumber,
    registration,
    aircraftType,
    ...(crewRole === 'flight' ? pilotFacts : []),
  ].filter((fact) => fact !== undefined);
}
