import { UTC_TIME_ZONE } from './time';

/** `offsetText` is listed where it is constant, which saves the picker an Intl formatter. */
type ZoneListing = readonly [timeZone: string, label: string, region: string, offsetText?: string];

/** Brazil's zones, with UTC near the top, where the picker shows it. */
const HOME_ZONES: readonly ZoneListing[] = [
  ['America/Sao_Paulo', 'Brasília', 'DF, São Paulo, Rio de Janeiro, MG, ES, GO e Sul', 'UTC−3'],
  [UTC_TIME_ZONE, 'UTC', 'Hora Zulu', 'UTC+0'],
  ['America/Manaus', 'Manaus', 'Amazonas', 'UTC−4'],
  ['America/Cuiaba', 'Cuiabá', 'Mato Grosso', 'UTC−4'],
  ['America/Campo_Grande', 'Campo Grande', 'Mato Grosso do Sul', 'UTC−4'],
  ['America/Porto_Velho', 'Porto Velho', 'Rondônia', 'UTC−4'],
  ['America/Boa_Vista', 'Boa Vista', 'Roraima', 'UTC−4'],
  ['America/Rio_Branco', 'Rio Branco', 'Acre', 'UTC−5'],
  ['America/Eirunepe', 'Eirunepé', 'Oeste do Amazonas e Tabatinga', 'UTC−5'],
  ['America/Noronha', 'Noronha', 'Fernando de Noronha', 'UTC−2'],
  ['America/Belem', 'Belém', 'Amapá e leste do Pará', 'UTC−3'],
  ['America/Santarem', 'Santarém', 'Oeste do Pará', 'UTC−3'],
  ['America/Fortaleza', 'Fortaleza', 'CE, MA, PB, PI e RN', 'UTC−3'],
  ['America/Recife', 'Recife', 'Pernambuco', 'UTC−3'],
  ['America/Maceio', 'Maceió', 'Alagoas e Sergipe', 'UTC−3'],
  ['America/Bahia', 'Salvador', 'Bahia', 'UTC−3'],
  ['America/Araguaina', 'Araguaína', 'Tocantins', 'UTC−3'],
];

/** The zones that the picker lists. */
export const TIME_ZONES: readonly ZoneListing[] = [
  ...HOME_ZONES,
  ['America/Argentina/Buenos_Aires', 'Buenos Aires', 'Argentina'],
  ['America/Montevideo', 'Montevidéu', 'Uruguai'],
  ['America/Asuncion', 'Assunção', 'Paraguai'],
  ['America/Santiago', 'Santiago', 'Chile'],
  ['America/La_Paz', 'La Paz', 'Bolívia'],
  ['America/Lima', 'Lima', 'Peru'],
  ['America/Guayaquil', 'Quito', 'Equador'],
  ['America/Bogota', 'Bogotá', 'Colômbia'],
  ['America/Caracas', 'Caracas', 'Venezuela'],
  ['America/Guyana', 'Georgetown', 'Guiana'],
  ['America/Paramaribo', 'Paramaribo', 'Suriname'],
  ['America/Cayenne', 'Caiena', 'Guiana Francesa'],
  ['America/Panama', 'Panamá', 'Panamá'],
  ['America/Santo_Domingo', 'Santo Domingo', 'República Dominicana e Caribe oriental'],
  ['America/Cancun', 'Cancún', 'México'],
  ['America/Mexico_City', 'Cidade do México', 'México'],
  ['America/New_York', 'Nova York', 'Leste dos EUA: Miami, Orlando, Boston'],
  ['America/Toronto', 'Toronto', 'Leste do Canadá'],
  ['America/Chicago', 'Chicago', 'Centro dos EUA: Dallas, Houston'],
  ['America/Denver', 'Denver', 'Montanhas dos EUA'],
  ['America/Los_Angeles', 'Los Angeles', 'Oeste dos EUA: Las Vegas, Seattle'],
  ['America/Anchorage', 'Anchorage', 'Alasca'],
  ['Pacific/Honolulu', 'Honolulu', 'Havaí'],
  ['Atlantic/Cape_Verde', 'Cabo Verde', 'Ilha do Sal e Praia'],
  ['Atlantic/Azores', 'Açores', 'Portugal'],
  ['Atlantic/Canary', 'Canárias', 'Espanha'],
  ['Europe/Lisbon', 'Lisboa', 'Portugal'],
  ['Europe/London', 'Londres', 'Reino Unido'],
  ['Europe/Madrid', 'Madri', 'Espanha'],
  ['Europe/Paris', 'Paris', 'França'],
  ['Europe/Amsterdam', 'Amsterdã', 'Países Baixos'],
  ['Europe/Berlin', 'Frankfurt', 'Alemanha'],
  ['Europe/Zurich', 'Zurique', 'Suíça'],
  ['Europe/Rome', 'Roma', 'Itália'],
  ['Europe/Athens', 'Atenas', 'Grécia'],
  ['Europe/Istanbul', 'Istambul', 'Turquia'],
  ['Europe/Moscow', 'Moscou', 'Rússia'],
  ['Africa/Dakar', 'Dacar', 'Senegal'],
  ['Africa/Casablanca', 'Casablanca', 'Marrocos'],
  ['Africa/Luanda', 'Luanda', 'Angola'],
  ['Africa/Johannesburg', 'Joanesburgo', 'África do Sul'],
  ['Africa/Cairo', 'Cairo', 'Egito'],
  ['Africa/Addis_Ababa', 'Adis Abeba', 'Etiópia'],
  ['Asia/Jerusalem', 'Tel Aviv', 'Israel'],
  ['Asia/Qatar', 'Doha', 'Catar'],
  ['Asia/Dubai', 'Dubai', 'Emirados Árabes Unidos'],
  ['Asia/Kolkata', 'Nova Délhi', 'Índia'],
  ['Asia/Bangkok', 'Bangkok', 'Tailândia'],
  ['Asia/Singapore', 'Singapura', 'Singapura'],
  ['Asia/Shanghai', 'Pequim', 'China'],
  ['Asia/Seoul', 'Seul', 'Coreia do Sul'],
  ['Asia/Tokyo', 'Tóquio', 'Japão'],
  ['Australia/Sydney', 'Sydney', 'Austrália'],
  ['Pacific/Auckland', 'Auckland', 'Nova Zelândia'],
];

const LABELS_BY_TIME_ZONE = new Map(TIME_ZONES.map(([timeZone, label]) => [timeZone, label]));

export function findConstantOffsetText(timeZone: string): string | undefined {
  return HOME_ZONES.find(([homeZone]) => homeZone === timeZone)?.[3];
}

export function isForeignTimeZone(timeZone: string): boolean {
  return !HOME_ZONES.some(([homeZone]) => homeZone === timeZone);
}

/** Returns the listed label, or the city in the IANA name of a zone that is not listed. */
export function getTimeZoneLabel(timeZone: string): string {
  return (
    LABELS_BY_TIME_ZONE.get(timeZone) ??
    timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')
  );
}
