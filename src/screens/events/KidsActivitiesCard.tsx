// A Today card; it appears when its feature works.

export function KidsActivitiesCard(): null {
  return null;
}
