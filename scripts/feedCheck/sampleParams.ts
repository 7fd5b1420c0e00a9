// Request parameters for the feeds that need them, by feed id.

export const SAMPLE_PARAMS: Record<string, unknown> = {};
