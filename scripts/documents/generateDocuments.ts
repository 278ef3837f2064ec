export async function generateDocuments(): Promise<void> {}
