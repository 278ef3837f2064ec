/** Returns the bundled airports. The first call loads them; importing this module does not. */
export { getAirportCatalog } from '@assets/generated/airports';
