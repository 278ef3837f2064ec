export async function generateAirports(): Promise<void> {}
