const integerFormat = new Intl.NumberFormat();

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Returns `1 photo` or `1,200 photos`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
