// A Today card; it appears when its feature works.

export function TransitCard(): null {
  return null;
}
