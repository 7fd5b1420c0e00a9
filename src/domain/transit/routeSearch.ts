// Finds routes by number or name, as people type them.

import sortBy from 'lodash-es/sortBy';
import { splitWords } from '../gazetteer/words';
import type { TransitRoute } from './transitNetwork';

const FILLER_WORDS = ['route', 'rte', 'bus', 'line', 'number', 'and'];

function toSearchWords(text: string): string[] {
  return splitWords(text)
    .filter(word => !FILLER_WORDS.includes(word))
    .map(word => (word === 'saint' ? 'st' : word));
}

/** Returns an exact id first, and every route for an empty `query`. */
export function searchRoutes<Route extends Pick<TransitRoute, 'id' | 'name'>>(
  routes: Route[],
  query: string
): Route[] {
  const queryWords = toSearchWords(query);
  const idQuery = queryWords.join('');
  const matches = routes.filter(({ id, name }) => {
    const routeWords = toSearchWords(`${id} ${name}`);
    return (
      id.toLowerCase().includes(idQuery) ||
      queryWords.every(typed => routeWords.some(word => word.startsWith(typed)))
    );
  });
  return sortBy(matches, ({ id }) => id.toLowerCase() !== idQuery);
}
