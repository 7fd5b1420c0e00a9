// A Today card; it appears when its feature works.

export function HighwaysCard(): null {
  return null;
}
