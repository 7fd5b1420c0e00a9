// A Today card; it appears when its feature works.

export function PoliceNewsCard(): null {
  return null;
}
