import { LEG_LOG_STRINGS as STRINGS } from '@/constants/strings/legLog';
import type { LegLog } from '@/models/legLog';
import type { CrewRole } from '@/models/settings';

/** "LA3000 · PR-ZZA · A320 · Copiloto · 1 pouso", or "" for an empty log. */
export function describeLegLog(log: LegLog | undefined, crewRole: CrewRole): string {
  const { flightNumber, registration, aircraftType, role, landingCount } = log ?? {};
  const pilotParts = [
    role && STRINGS.roles[role],
    landingCount && STRINGS.formatLandingCount(landingCount),
  ];
  return [flightNumber, registration, aircraftType, ...(crewRole === 'flight' ? pilotParts : [])]
    .filter(Boolean)
    .join(' · ');
}
