/** Returns "escala.csv" for copy 1 and "escala-2.csv" for copy 2. */
export function numberFileName(fileName: string, copyNumber: number): string {
  return copyNumber === 1 ? fileName : fileName.replace(/(\.[^.]*)?$/, `-${copyNumber}$1`);
}
