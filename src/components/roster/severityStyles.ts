import type { IconName } from '@/components/primitives/Icon';
import type { Severity } from '@/domain/roster/results';

/** Each tone is also a colour token. */
export const SEVERITY_STYLES: Record<Severity, { tone: 'error' | 'warning'; icon: IconName }> = {
  violation: { tone: 'error', icon: 'alert-circle' },
  warning: { tone: 'warning', icon: 'alert' },
};
