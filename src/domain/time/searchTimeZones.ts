import { BRAZILIAN_STATES } from '@/constants/brazilianStates';
import { TIME_ZONES } from '@/constants/timeZones';
import { normalizeText } from '@/domain/text/normalizeText';

export interface ZoneMatch {
  timeZone: string;
  title: string;
  description: string;
}

const LISTED_ZONES: readonly ZoneMatch[] = TIME_ZONES.map(([timeZone, title, description]) => ({
  timeZone,
  title,
  description,
}));

/**
 * Returns the listed zones that match `query`: those of the state that it names or abbreviates,
 * then those whose name starts with it, those of the states that do, and any that contains it.
 */
export function searchTimeZones(query: string): ZoneMatch[] {
  const text = normalizeText(query);
  if (text === '') return [...LISTED_ZONES];
  const matches = [
    ...findStateZones((code, name) => code === text || name === text),
    ...LISTED_ZONES.filter(({ title }) => normalizeText(title).startsWith(text)),
    ...findStateZones((_, name) => name.startsWith(text)),
    ...LISTED_ZONES.filter((zone) => normalizeText(Object.values(zone).join(' ')).includes(text)),
  ];
  return matches.filter(
    (match, index) => matches.findIndex(({ timeZone }) => timeZone === match.timeZone) === index,
  );
}

/** A state's only zone is described by the state. Two zones keep the regions that tell them apart. */
function findStateZones(isMatch: (code: string, name: string) => boolean): ZoneMatch[] {
  return BRAZILIAN_STATES.filter(([code, name]) =>
    isMatch(normalizeText(code), normalizeText(name)),
  ).flatMap(([, name, ...timeZones]) => {
    const zones = LISTED_ZONES.filter(({ timeZone }) => timeZones.includes(timeZone));
    zones.sort((a, b) => timeZones.indexOf(a.timeZone) - timeZones.indexOf(b.timeZone));
    return zones.length === 1 ? zones.map((zone) => ({ ...zone, description: name })) : zones;
  });
}
