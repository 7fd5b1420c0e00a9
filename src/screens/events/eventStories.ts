// How an event or a children's program reads on a photo card.

import type { Story } from '../../components/PhotoStory';
import type { MajorEvent } from '../../domain/events/cityEvent';
import { measureEventDistance } from '../../domain/events/eventDistance';
import {
  classifyEvent,
  formatEventTime,
} from '../../domain/events/formatEvent';
import type { RankedActivity } from '../../domain/events/kidsActivities';
import type { Coordinates } from '../../domain/geometry/coordinates';
import { formatDistance } from '../../domain/geometry/distance';
import { joinDetails } from '../../domain/text';

export function buildEventStory(
  event: MajorEvent,
  index: number,
  position: Coordinates,
  now: number
): Story {
  const distanceMetres = measureEventDistance(position, event);
  return {
    id: event.id,
    photo: {
      url: event.photoUrl,
      kind: classifyEvent('major', `${event.title} ${event.venue}`),
      variant: index,
    },
    overline: formatEventTime(event, now),
    tone: 'event',
    title: event.title,
    detail: joinDetails(
      distanceMetres !== null && formatDistance(distanceMetres),
      event.venue
    ),
  };
}

export function buildActivityStory(
  { activity, distanceMetres }: RankedActivity,
  index: number,
  now: number
): Story {
  return {
    id: activity.id,
    // Offset from the events row above, so that the two start in different colours.
    photo: {
      url: activity.photoUrl,
      kind: activity.category,
      variant: index + 2,
    },
    overline: formatEventTime(activity, now),
    tone: 'accent',
    title: activity.title,
    detail: joinDetails(
      distanceMetres !== null && formatDistance(distanceMetres),
      activity.venue
    ),
  };
}
