import { toMinutes } from './limitTables';

// Figures of the conditions that a result states and that the app cannot check.

/** RBAC 117, A117.13(a)(1): added to the preceding rest for one more leg. */
export const EXTRA_LEG_REST_MIN = toMinutes(2);

/** RBAC 117, B117.9(c). */
export const UNKNOWN_ACCLIMATISATION_MAX_DUTY_COUNT = 2;

/** RBAC 117, D117.7(b): single-crew duties above thresholdMin, in any period of periodMin. */
export const APPENDIX_D_LONG_DUTY = {
  thresholdMin: toMinutes(11),
  maxDutyCount: 2,
  periodMin: toMinutes(168),
};

/** RBAC 117, E117.5(b) and E117.7(d)(3). */
export const APPENDIX_E_LONG_DUTY = {
  precedingRestMin: toMinutes(24),
  maxDutyCount: 2,
  periodMin: toMinutes(168),
};

/** RBAC 117, E117.13(a): per pilot of an augmented or double crew. */
export const APPENDIX_E_MAX_COCKPIT_MIN = toMinutes(14);

/** RBAC 117, 117.3(m)-III(2): when the WOCL moves from the base's zone to the local one. */
export const LOCAL_WOCL_TRIP = { minZoneCount: 3, minElapsedMin: toMinutes(48) };
