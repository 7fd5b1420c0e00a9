// A Manitoba 511 traffic camera.

export interface Camera {
  /** `province-cameras:<site id>` */
  id: string;
  name: string;
  lat: number;
  lon: number;
  /** An https URL that always serves the latest frame. */
  imageUrl: string;
  /** Null when the camera is not on a provincial highway. */
  highway: string | null;
}

/** Returns a URL unique to `requestedAt`, which no image cache has seen. */
export function buildFrameUrl(imageUrl: string, requestedAt: number): string {
  return `${imageUrl}${imageUrl.includes('?') ? '&' : '?'}t=${requestedAt}`;
}
