// Former and informal names that residents type.

/**
 * Maps an alias to official names of streets, neighbourhoods or stations. A
 * district that the City divides maps to neighbourhoods near its centre.
 */
export const ALIASES: Record<string, string[]> = {
  'Bishop Grandin': ['Abinojii Mikanah'],
  'Route 90': [
    'Kenaston Blvd',
    'Century St',
    'King Edward St',
    'Oak Point Hwy',
    'Brookside Blvd',
  ],
  'Trans-Canada': ['PTH 1'],
  'Confusion Corner': ['Osborne Junction'],
  Downtown: ['Portage & Main'],
  'East Kildonan': ['Munroe West', 'Rossmere-B'],
  'Fort Garry': ['Maybank', 'Crescent Park'],
  'Fort Rouge': ['Earl Grey', 'Lord Roberts'],
  'Little Italy': ['McMillan'],
  'North End': ['William Whyte', "St. John's"],
  'North Kildonan': ['River East', 'Rossmere-A'],
  'Osborne Village': ['River-Osborne'],
  'West End': ['Daniel McIntyre', 'St. Matthews'],
  'West Kildonan': ['Jefferson', 'Seven Oaks'],
};
