import type { Extension } from '@/models/dutyOutput';

interface LimitedDuty {
  latestCutoffUtc: string | null;
  statutoryCutoffUtc: string | null;
  extension: Extension;
}

export interface StatutoryCutoffs {
  latestCutoffUtc: string;
  extendedCutoffUtc: string | null;
}

/** Adds the law's cut-offs to an operator-profile result, where they are earlier than its own. */
export function addStatutoryWarning<Output extends LimitedDuty>(
  output: Output,
  statutory: StatutoryCutoffs,
): Output {
  const { extension } = output;
  return {
    ...output,
    statutoryCutoffUtc: getEarlierStatutoryCutoff(
      statutory.latestCutoffUtc,
      output.latestCutoffUtc,
    ),
    extension: {
      ...extension,
      statutoryCutoffUtc: getEarlierStatutoryCutoff(
        statutory.extendedCutoffUtc,
        extension.latestCutoffUtc,
      ),
    },
  };
}

function getEarlierStatutoryCutoff(
  statutoryUtc: string | null,
  operatorUtc: string | null,
): string | null {
  return statutoryUtc && operatorUtc && statutoryUtc < operatorUtc ? statutoryUtc : null;
}
