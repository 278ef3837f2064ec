import type { ZoneOption } from '@/hooks/time/useZoneOptions';

export function useAirportZoneOptions(query: string): ZoneOption[] {
  void query;
  return [];
}
