/** Sites with a wrong position in the source. SJ3O is in Coxim, but listed 10° west, in Bolivia. */
export const EXCLUDED_CODES = ['SJ3O'];

/** Zones that geo-tz gets wrong, by airport code. Tabatinga keeps UTC-5, like western Amazonas. */
export const TIME_ZONES_BY_CODE: Record<string, string> = { SBTT: 'America/Eirunepe' };

/** Zone names that older phones lack, with an older name that has the same clock. */
export const COMPATIBLE_TIME_ZONES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** Portuguese names of frequent destinations, by country code and the source's city name. */
export const PORTUGUESE_CITY_NAMES: Record<string, string> = {
  'BE Zaventem': 'Bruxelas',
  'BR Rio De Janeiro': 'Rio de Janeiro',
  'CH Geneva': 'Genebra',
  'CH Zurich': 'Zurique',
  'CN Beijing': 'Pequim',
  'CN Shanghai': 'Xangai',
  'CZ Prague': 'Praga',
  'DE Berlin': 'Berlim',
  'DE Munich': 'Munique',
  'DK Copenhagen': 'Copenhague',
  'ES Madrid': 'Madri',
  'ET Addis Ababa': 'Adis Abeba',
  'GB London': 'Londres',
  'GF Matoury': 'Caiena',
  'GR Spata-Artemida': 'Atenas',
  'IT Ferno': 'Milão',
  'IT Rome': 'Roma',
  'JP Tokyo': 'Tóquio',
  'KR Seoul': 'Seul',
  'MX Mexico City': 'Cidade do México',
  'NL Amsterdam': 'Amsterdã',
  'PA Tocumen': 'Cidade do Panamá',
  'PT Lisbon': 'Lisboa',
  'PY Asunción': 'Assunção',
  'RU Moscow': 'Moscou',
  'TR Istanbul': 'Istambul',
  'US New York': 'Nova York',
  'UY Ciudad de la Costa': 'Montevidéu',
  'ZA Cape Town': 'Cidade do Cabo',
  'ZA Johannesburg': 'Joanesburgo',
};

/** The source has some Brazilian names partly in English: "Governor José Richa", "Marília State". */
export function translateBrazilianName(name: string): string {
  return name
    .replace(/\bGovernor\b/, 'Governador')
    .replace(/\bPresident\b/, 'Presidente')
    .replace(/ State$/, '')
    .replace(/^([^/]+) (Air Force Base|Air ?base)$/i, 'Base Aérea de $1')
    .replace(/^(.+?) (Platform )?Heli(port|pad|stop|deck)\.?$/, 'Heliponto $1');
}
