// The text of an itinerary: its duration, its days and each of its steps.

import { joinDetails } from '../text';
import { MINUTE_MS } from '../time/durations';
import { formatInstant } from '../time/formatTime';
import {
  type ClockTime,
  type IsoInstant,
  toCalendarDate,
  toClockTime,
} from '../time/winnipegTime';
import {
  isRide,
  type Itinerary,
  type ItineraryStep,
  type RideStep,
  type TransferStep,
  type TripPoint,
} from './itinerary';

export interface TimelineEntry {
  kind: ItineraryStep['type'] | 'arrival';
  time: ClockTime;
  title: string;
  detail: string;
  /** Set on a ride. */
  routeId?: string;
}

type EntryText = Pick<TimelineEntry, 'title' | 'detail'>;
type Period = Pick<Itinerary, 'startAt' | 'endAt'>;

function countMinutes({ startAt, endAt }: Period): number {
  return Math.round((Date.parse(endAt) - Date.parse(startAt)) / MINUTE_MS);
}

function formatTime(instant: IsoInstant): ClockTime {
  return toClockTime(Date.parse(instant));
}

/** "41 min", "1 h 24 min" or "2 h". */
export function formatDuration(period: Period): string {
  const minutes = Math.max(countMinutes(period), 1);
  const parts = [
    minutes >= 60 && `${Math.floor(minutes / 60)} h`,
    minutes % 60 > 0 && `${minutes % 60} min`,
  ];
  return parts.filter(Boolean).join(' ');
}

/** "07:21 – 08:05" */
export function formatTimeRange({ startAt, endAt }: Period): string {
  return `${formatTime(startAt)} – ${formatTime(endAt)}`;
}

/** Returns null when the whole trip is today. */
export function describeDays(itinerary: Itinerary, now: number): string | null {
  const start = Date.parse(itinerary.startAt);
  const end = Date.parse(itinerary.endAt);
  return (
    joinDetails(
      toCalendarDate(start) !== toCalendarDate(now) &&
        `Leaves at ${formatInstant(start, now)}`,
      toCalendarDate(end) !== toCalendarDate(start) && 'Arrives after midnight'
    ) || null
  );
}

function formatStop({ stopId, stopName }: TripPoint): string {
  return joinDetails(`stop ${stopId}`, stopName);
}

function describeRide(
  ride: RideStep,
  previousStep: ItineraryStep | undefined,
  nextStep: ItineraryStep | undefined
): EntryText {
  const bus = `${ride.routeId}${ride.headsign && ` to ${ride.headsign}`}`;
  // The direction of a stop matters for boarding only.
  const exitName = ride.to?.stopName?.replace(/^\w+bound /, '');
  return {
    title: isRide(previousStep) ? `Bus becomes ${bus}` : `Ride ${bus}`,
    detail: joinDetails(
      formatDuration(ride),
      isRide(nextStep) ? 'stay aboard' : exitName && `get off at ${exitName}`
    ),
  };
}

function describeTransfer(transfer: TransferStep): EntryText {
  const { from, to, walkMinutes } = transfer;
  const waitMinutes = countMinutes(transfer) - walkMinutes;
  const wait = waitMinutes > 0 && `wait ${waitMinutes} min`;
  const title = joinDetails('Transfer', wait);
  if (!to?.stopId) {
    return { title, detail: '' };
  }
  if (to.stopId === from?.stopId) {
    return { title, detail: `Stay at stop ${to.stopId}` };
  }
  const walk = `Walk ${Math.max(walkMinutes, 1)} min`;
  return { title, detail: `${walk} to ${formatStop(to)}` };
}

function describeStep(
  step: ItineraryStep,
  index: number,
  steps: ItineraryStep[],
  destinationLabel: string
): EntryText {
  switch (step.type) {
    case 'ride':
      return describeRide(step, steps[index - 1], steps[index + 1]);
    case 'transfer':
      return describeTransfer(step);
    case 'walk': {
      const stop = step.to?.stopId ? formatStop(step.to) : 'the stop';
      return {
        title: `Walk ${formatDuration(step)}`,
        detail: `to ${index === steps.length - 1 ? destinationLabel : stop}`,
      };
    }
  }
}

/** Returns one entry for each step, and one for the arrival. */
export function buildTimeline(
  { steps, endAt }: Itinerary,
  destinationLabel: string
): TimelineEntry[] {
  return [
    ...steps.map((step, index) => ({
      kind: step.type,
      time: formatTime(step.startAt),
      ...describeStep(step, index, steps, destinationLabel),
      ...(isRide(step) && { routeId: step.routeId }),
    })),
    { kind: 'arrival', time: formatTime(endAt), title: 'Arrive', detail: '' },
  ];
}
