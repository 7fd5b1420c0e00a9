import { removeOverlaps } from './removeOverlaps';

function buildMarker(id: string, lat: number) {
  return { id, kind: 'place' as const, label: id, lat, lon: -97.14 };
}

test('of two overlapping markers, the earlier one is kept', () => {
  const markers = [
    buildMarker('home', 49.8),
    buildMarker('gym', 49.81),
    buildMarker('work', 49.9),
  ];

  expect(removeOverlaps(markers, 0.25).map(({ id }) => id)).toEqual([
    'home',
    'work',
  ]);
});

test('close markers are kept when they alone set the scale', () => {
  const markers = [buildMarker('home', 49.8), buildMarker('gym', 49.81)];

  expect(removeOverlaps(markers, 0.25)).toHaveLength(2);
});

test("a short trip's destination is kept beside its origin", () => {
  const markers = [
    { ...buildMarker('origin', 49.8), kind: 'origin' as const },
    { ...buildMarker('destination', 49.8005), kind: 'destination' as const },
    buildMarker('closure', 49.803),
  ];

  expect(removeOverlaps(markers, 0.25)).toHaveLength(3);
});
