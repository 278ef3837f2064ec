import type { ReactElement } from 'react';
import { Banner } from '@/components/primitives/Banner';
import { CardText } from '@/components/results/ResultCard';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { TODAY_STRINGS as STRINGS } from '@/constants/strings/today';
import type { DutyResult } from '@/domain/roster/results';
import type { ClockDisplay } from '@/domain/time/clockDisplay';
import { toEpochMin } from '@/domain/time/instant';
import type { LatestCutoff } from '@/domain/today/findLatestCutoff';
import { useNowMin } from '@/hooks/time/useNowMin';
import { BindingLimit, BrokenLimit, TimeHeadline } from './cardParts';

interface CutoffProps {
  cutoff: LatestCutoff;
  result: DutyResult;
  clock: ClockDisplay;
}

/** A duty tracked under the operator profile leads with that profile's cut-off, as its calculator did. */
export function getHeadlineCutoffUtc(cutoff: LatestCutoff, result: DutyResult): string | null {
  const isDailyLimit = cutoff.cutoffUtc === result.latestCutoffUtc;
  return (isDailyLimit ? result.operatorCutoffUtc : null) ?? cutoff.cutoffUtc;
}

/** The latest cut-off of a duty whose legs are not known, and the limit that sets it. */
export function CutoffHeadline({ cutoff, result, clock }: CutoffProps): ReactElement {
  const cutoffUtc = getHeadlineCutoffUtc(cutoff, result);
  const { bindingLimit } = cutoff;
  if (!cutoffUtc) {
    return (
      <>
        <CardText variant="headlineSmall" className="mt-2">
          {bindingLimit ? STRINGS.noCutoff : STRINGS.noLimit}
        </CardText>
        {bindingLimit && <BrokenLimit check={bindingLimit} />}
      </>
    );
  }
  const isDailyLimit = cutoff.cutoffUtc === result.latestCutoffUtc;
  return (
    <>
      <TimeHeadline utc={cutoffUtc} clock={clock} />
      {bindingLimit && !isDailyLimit && <BindingLimit check={bindingLimit} />}
    </>
  );
}

/** The law's cut-off, when the operator profile's headline is later. */
export function StatutoryCutoffNote({ cutoff, result, clock }: CutoffProps): ReactElement | null {
  const { cutoffUtc } = cutoff;
  const nowMin = useNowMin();
  if (!cutoffUtc || getHeadlineCutoffUtc(cutoff, result) === cutoffUtc) return null;
  const time = clock.formatZonedTime(cutoffUtc);
  return nowMin > toEpochMin(cutoffUtc) ? (
    <Banner tone="error" message={DUTY_RESULT_STRINGS.formatStatutoryExpired(time)} />
  ) : (
    <Banner tone="warning" message={DUTY_RESULT_STRINGS.formatStatutoryCutoff(time)} />
  );
}
