import { normalizeText } from '@/domain/text/normalizeText';
import { type ColumnMapping, type TableField, tableFieldSchema } from '@/models/importFormat';

/** Titles without accents, spaces or punctuation. An earlier title of a field beats a later one. */
const TITLES: Record<TableField, string> = {
  date: 'data date datadovoo datavoo flightdate dutydate dia day',
  activity: 'atividade activity programacao codigo code evento event duty item',
  origin: `origem origin de from dep aerodromodeorigem aeroportodeorigem departureairport depairport
    departureplace depplace afdep adep orig partida saida departure`,
  destination: `destino destination para to arr aerodromodedestino aeroportodedestino arrivalairport
    arrairport arrivalplace arrplace afarr ades dest chegada arrival`,
  report: 'apresentacao checkin report reporttime signon onduty dutystart iniciodajornada apres',
  start: `partida offblock blockoff blockout timeout out acionamento calcofora start starttime inicio
    saida horadapartida horapartida horadesaida departuretime deptime timedep atd departure dep std`,
  end: `corte onblock blockon blockin timein in calcodentro end endtime fim termino chegada
    horadocorte horacorte horadechegada arrivaltime arrtime timearr ata arrival arr sta`,
  release: 'liberacao checkout release debrief signoff offduty dutyend fimdajornada',
  takeoff: 'decolagem takeoff takeofftime timeoff off horadadecolagem dec',
  landing: 'pouso landing landingtime timeon on horadopouso',
  flightNumber: 'voo numerodovoo nodovoo nvoo voooucodigo flightnumber flightno flight flt',
  registration:
    'matricula prefixo registration reg acreg aircraftid tailnumber tail aeronave aircraft',
  aircraftType: `modelo tipodeaeronave equipamento aircrafttype actype typecode acmodel model equipment
    fleet tipo type aeronave aircraft ac`,
  role: 'funcao funcaoabordo role function capacity',
  ifrTime: 'ifr tempoifr ifrreal ifrr timeifr ifrtime instrumentos actualinstrument',
  nightTime: 'noturno temponoturno noite night nighttime timenight',
  takeoffCount: 'decolagens takeoffs',
  landingCount: 'pousos nodepousos numerodepousos landings alllandings ldg',
  nightTakeoffCount: 'decolagensnoturnas nighttakeoffs',
  nightLandingCount: 'pousosnoturnos nightlandings',
  remarks: 'observacoes observacao obs remarks comments pilotcomments notes notas',
};

const TITLE_LISTS = tableFieldSchema.options.map((field) => ({
  field,
  titles: TITLES[field].split(/\s+/),
}));
const KNOWN_TITLES = new Set(TITLE_LISTS.flatMap(({ titles }) => titles));

export const TIME_FIELDS = ['report', 'start', 'end', 'release', 'takeoff', 'landing'] as const;
export type TimeField = (typeof TIME_FIELDS)[number];

const UTC_QUALIFIER = /\b(utc|gmt|zulu|z)\b/;
const LOCAL_QUALIFIER = /\b(local|lt)\b/;
/** A code, or a name typed in its place. */
const AIRPORT = /^[a-z]\w{2,3}$|^[^\d:]+$/i;
const REGISTRATION = /^([A-Z]{1,2}-[A-Z]{3,4}|P[PRSTU][A-Z]{3}|N\d\w+)$/i;

function splitWords(title: string): string {
  return normalizeText(title.replace(/([a-z])([A-Z])/g, '$1 $2')).replace(/[^a-z0-9]+/g, ' ');
}

/** "Partida (UTC)" becomes "partida". */
export function normalizeTitle(title: string): string {
  return splitWords(title.replace(/\(.*\)/, ''))
    .replace(UTC_QUALIFIER, '')
    .replace(LOCAL_QUALIFIER, '')
    .replace(/ /g, '');
}

export function countKnownTitles(cells: readonly string[]): number {
  return cells.filter((cell) => KNOWN_TITLES.has(normalizeTitle(cell))).length;
}

export function findTitleClock(title: string): 'utc' | 'local' | null {
  if (UTC_QUALIFIER.test(splitWords(title))) return 'utc';
  return LOCAL_QUALIFIER.test(splitWords(title)) ? 'local' : null;
}

/** "Partida" and "Aeronave" each title two fields, so the column's first value decides. */
function fitsField(field: TableField, title: string, sample: string): boolean {
  const isShared = TITLE_LISTS.filter(({ titles }) => titles.includes(title)).length > 1;
  if (!isShared) return true;
  if (field === 'registration') return REGISTRATION.test(sample);
  if (field === 'origin' || field === 'destination') return AIRPORT.test(sample);
  return field === 'aircraftType' || !AIRPORT.test(sample);
}

/** `samples` has the first value of each column. */
export function guessColumns(titles: readonly string[], samples: readonly string[]): ColumnMapping {
  const normalizedTitles = titles.map(normalizeTitle);
  const columns: ColumnMapping = {};
  for (const { field, titles: fieldTitles } of TITLE_LISTS) {
    const [column] = fieldTitles.flatMap((title) =>
      [...normalizedTitles.keys()].filter(
        (index) =>
          normalizedTitles[index] === title &&
          !Object.values(columns).includes(index) &&
          fitsField(field, title, samples[index] ?? ''),
      ),
    );
    if (column !== undefined) columns[field] = column;
  }
  return columns;
}
