import { z } from 'zod';
import { airportSchema } from './airport';
import type { ActivityKind, TableField } from './importFormat';
import type { PilotRole } from './legLog';

// The words below are part of a released file format, so they do not follow the interface's.

export const DETAILS_TITLE = 'Dados do Calço';

/** The columns in order. An import reads those named after a field, and `details`. */
export const EXPORT_TITLES = {
  date: 'Data',
  activity: 'Atividade',
  flightNumber: 'Voo ou código',
  origin: 'Origem',
  destination: 'Destino',
  report: 'Apresentação (UTC)',
  start: 'Partida (UTC)',
  takeoff: 'Decolagem (UTC)',
  landing: 'Pouso (UTC)',
  end: 'Corte (UTC)',
  release: 'Liberação (UTC)',
  blockDuration: 'Calço a calço',
  airDuration: 'Tempo no ar',
  nightDuration: 'Noturno',
  ifrTime: 'IFR',
  registration: 'Matrícula',
  aircraftType: 'Modelo',
  role: 'Função',
  takeoffCount: 'Decolagens',
  landingCount: 'Pousos',
  remarks: 'Observações',
  details: DETAILS_TITLE,
} satisfies Partial<Record<TableField, string>> & Record<string, string>;
export type ExportColumn = keyof typeof EXPORT_TITLES;

export const EXPORT_KIND_LABELS: Record<ActivityKind | 'duty', string> = {
  leg: 'Voo',
  positioning: 'Extra',
  ground: 'Solo',
  reserve: 'Reserva',
  standby: 'Sobreaviso',
  dayOff: 'Folga',
  leave: 'Férias',
  duty: 'Jornada',
};

export const EXPORT_ROLE_LABELS: Record<PilotRole, string> = {
  pilotInCommand: 'Comandante',
  copilot: 'Copiloto',
  instructor: 'Instrutor',
  student: 'Em instrução',
};

/** The JSON of the last column: every field that no other column holds. */
export const rowDetailsSchema = z.object({
  entry: z.looseObject({ id: z.string().min(1) }),
  activity: z.looseObject({}).optional(),
  log: z.looseObject({}).optional(),
  /** The row's airports that its codes do not give in the bundled catalog. */
  airports: z.array(airportSchema).optional(),
});
export type RowDetails = z.infer<typeof rowDetailsSchema>;
