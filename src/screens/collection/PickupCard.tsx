// A Today card; it appears when its feature works.

export function PickupCard(): null {
  return null;
}
