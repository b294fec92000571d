/** Parses `12,5`, `12.5` or `1 200`. Returns null for blank text and NaN for anything else. */
export function parseDecimal(text: string): number | null {
  const compactText = text.replace(/\s/g, '').replace(',', '.');
  if (compactText === '') return null;
  return /^-?(\d+(\.\d*)?|\.\d+)$/.test(compactText) ? Number(compactText) : Number.NaN;
}
