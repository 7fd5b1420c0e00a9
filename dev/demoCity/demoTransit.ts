// Lays the demo bus routes on the demo streets and gives them stops.

import type {
  SourcePattern,
  SourceTransit,
} from '../../scripts/cityData/citySource';
import {
  type LonLat,
  toCoordinates,
} from '../../src/domain/geometry/coordinates';
import { cityRuler } from '../../src/domain/geometry/distance';
import type { TransitStop } from '../../src/domain/transit/transitNetwork';
import { findStreetSpan, sliceStreet, type StreetSpan } from './demoStreets';
import { DEMO_ROUTES } from './routeTable';

interface StopSite {
  name: string;
  position: LonLat;
}

/** Above the real numbers, so that a replayed advisory matches no demo stop. */
const FIRST_STOP_NUMBER = 90_001;
const MIN_STOP_SPACING_METRES = 250;
const CURB_OFFSET_METRES = 8;
const TRIPS_PER_PATTERN = 100;
const HEADINGS = ['Northbound', 'Eastbound', 'Southbound', 'Westbound'];

/** "Portage Ave" becomes "Portage", as on the agency's signs. */
function removeStreetType(streetName: string): string {
  return streetName.replace(/ (Ave|Blvd|Cir|Cres|Dr|Hwy|Rd|St)( [NSEW])?$/, '');
}

function listSpans(streetNames: string[]): StreetSpan[] {
  return streetNames.flatMap((name, index) => {
    const from = streetNames[index - 1];
    const to = streetNames[index + 1];
    return from && to ? findStreetSpan(name, from, to) : [];
  });
}

/** Lists a site on the right-hand curb at each junction, in travel order. */
function listStopSites({
  street,
  fromMetres,
  toMetres,
}: StreetSpan): StopSite[] {
  const step = Math.sign(toMetres - fromMetres);
  const junctions = street.junctions.filter(
    ({ offsetMetres }) =>
      (offsetMetres - fromMetres) * (offsetMetres - toMetres) <= 0
  );
  return (step > 0 ? junctions : junctions.reverse()).map(junction => {
    const getPosition = (metresAhead: number): LonLat =>
      cityRuler.along(street.line, junction.offsetMetres + step * metresAhead);
    const bearing = cityRuler.bearing(getPosition(-1), getPosition(1));
    const heading = HEADINGS[(Math.round(bearing / 90) + 4) % 4];
    return {
      name: `${heading} ${removeStreetType(street.name)} at ${removeStreetType(junction.crossStreetName)}`,
      position: cityRuler.destination(
        getPosition(0),
        CURB_OFFSET_METRES,
        bearing + 90
      ),
    };
  });
}

function thinStopSites(sites: StopSite[]): StopSite[] {
  const keptSites: StopSite[] = [];
  for (const site of sites) {
    const previous = keptSites.at(-1);
    if (
      !previous ||
      cityRuler.distance(previous.position, site.position) >=
        MIN_STOP_SPACING_METRES
    ) {
      keptSites.push(site);
    }
  }
  return keptSites;
}

export function buildDemoTransit(): SourceTransit {
  const stopsByName = new Map<string, TransitStop>();
  const getStopId = ({ name, position }: StopSite): string => {
    const stop = stopsByName.get(name) ?? {
      id: String(FIRST_STOP_NUMBER + stopsByName.size),
      name,
      ...toCoordinates(position),
    };
    stopsByName.set(name, stop);
    return stop.id;
  };
  const patterns = DEMO_ROUTES.flatMap(route => {
    const outbound = route.streets.split(' > ');
    const inbound =
      route.inboundStreets?.split(' > ') ?? [...outbound].reverse();
    return route.headsigns.map((headsign, directionId): SourcePattern => {
      const spans = listSpans(directionId === 0 ? outbound : inbound);
      return {
        routeId: route.id,
        directionId,
        headsign,
        tripCount: TRIPS_PER_PATTERN,
        stopIds: thinStopSites(spans.flatMap(listStopSites)).map(getStopId),
        shape: spans.flatMap(sliceStreet),
      };
    });
  });
  return {
    routes: DEMO_ROUTES.map(({ id, name, color }) => ({ id, name, color })),
    stops: [...stopsByName.values()],
    patterns,
  };
}
