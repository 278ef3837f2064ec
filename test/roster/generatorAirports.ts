import type { Airport } from '@/models/airport';

function createAirport(
  icao: string,
  iata: string,
  country: string,
  lat: number,
  lon: number,
  tz: string,
): Airport {
  return { id: icao, icao, iata, name: icao, country, lat, lon, tz, custom: false };
}

export const AIRPORTS = {
  GRU: createAirport('SBGR', 'GRU', 'BR', -23.43, -46.47, 'America/Sao_Paulo'),
  CGH: createAirport('SBSP', 'CGH', 'BR', -23.63, -46.65, 'America/Sao_Paulo'),
  BSB: createAirport('SBBR', 'BSB', 'BR', -15.87, -47.92, 'America/Sao_Paulo'),
  SDU: createAirport('SBRJ', 'SDU', 'BR', -22.91, -43.16, 'America/Sao_Paulo'),
  CNF: createAirport('SBCF', 'CNF', 'BR', -19.64, -43.97, 'America/Sao_Paulo'),
  POA: createAirport('SBPA', 'POA', 'BR', -29.99, -51.17, 'America/Sao_Paulo'),
  REC: createAirport('SBRF', 'REC', 'BR', -8.13, -34.92, 'America/Recife'),
  SSA: createAirport('SBSV', 'SSA', 'BR', -12.91, -38.32, 'America/Bahia'),
  CGB: createAirport('SBCY', 'CGB', 'BR', -15.65, -56.12, 'America/Cuiaba'),
  MAO: createAirport('SBEG', 'MAO', 'BR', -3.04, -60.05, 'America/Manaus'),
  RBR: createAirport('SBRB', 'RBR', 'BR', -9.87, -67.89, 'America/Rio_Branco'),
  FEN: createAirport('SBFN', 'FEN', 'BR', -3.85, -32.42, 'America/Noronha'),
  EZE: createAirport('SAEZ', 'EZE', 'AR', -34.82, -58.54, 'America/Argentina/Buenos_Aires'),
  SID: createAirport('GVAC', 'SID', 'CV', 16.74, -22.95, 'Atlantic/Cape_Verde'),
  MIA: createAirport('KMIA', 'MIA', 'US', 25.79, -80.29, 'America/New_York'),
  LIS: createAirport('LPPT', 'LIS', 'PT', 38.78, -9.14, 'Europe/Lisbon'),
  CDG: createAirport('LFPG', 'CDG', 'FR', 49.01, 2.55, 'Europe/Paris'),
  LAX: createAirport('KLAX', 'LAX', 'US', 33.94, -118.41, 'America/Los_Angeles'),
  DXB: createAirport('OMDB', 'DXB', 'AE', 25.25, 55.36, 'Asia/Dubai'),
  DEL: createAirport('VIDP', 'DEL', 'IN', 28.56, 77.1, 'Asia/Kolkata'),
  AKL: createAirport('NZAA', 'AKL', 'NZ', -37.01, 174.79, 'Pacific/Auckland'),
};
