// A Today card; it appears when its feature works.

export function EventsCard(): null {
  return null;
}
