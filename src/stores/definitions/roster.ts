export const ROSTER_DEFINITIONS = {};
