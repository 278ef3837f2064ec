import type { ReactElement } from 'react';
import { Banner } from '@/components/primitives/Banner';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import { isLegOverdue, listRemainingLegs } from '@/domain/today/dutyProgress';
import { useNowMin } from '@/hooks/time/useNowMin';
import type { DutyEntry } from '@/models/roster';

/** A duty's figures use its stored times, while Home moves an overdue one to the current minute. */
export function OverdueLegNote({ entry }: { entry: DutyEntry }): ReactElement | null {
  const nowMin = useNowMin();
  const [currentLeg] = listRemainingLegs(entry, nowMin);
  if (!currentLeg || !isLegOverdue(currentLeg.leg, nowMin)) return null;
  const message = currentLeg.leg.progress ? STRINGS.overdueOnBlock : STRINGS.overdueOffBlock;
  return <Banner tone="warning" icon="clock-alert-outline" message={message} />;
}
