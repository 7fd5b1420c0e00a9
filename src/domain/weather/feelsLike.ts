// Environment Canada's wind chill and humidex. They are computed here because
// the feed's own wind chill can be left over from an earlier observation.

interface Observation {
  tempC: number;
  windKmh: number | null;
  dewPointC: number | null;
}

function computeWindChill(tempC: number, windKmh: number): number {
  if (windKmh < 5) {
    return tempC + (windKmh * (-1.59 + 0.1345 * tempC)) / 5;
  }
  const windFactor = windKmh ** 0.16;
  return 13.12 + 0.6215 * tempC + (0.3965 * tempC - 11.37) * windFactor;
}

function computeHumidex(tempC: number, dewPointC: number): number {
  const vapourPressure =
    6.11 * Math.exp(5417.753 * (1 / 273.16 - 1 / (273.15 + dewPointC)));
  return tempC + 0.5555 * (vapourPressure - 10);
}

/** Rounds to a whole degree, and never returns negative zero. */
export function roundTemperature(tempC: number): number {
  return Math.round(tempC) || 0;
}

/** Returns null below freezing without a wind speed: the chill is unknown. */
export function computeFeelsLike({
  tempC,
  windKmh,
  dewPointC,
}: Observation): number | null {
  if (tempC <= 0 && windKmh !== 0) {
    return windKmh === null
      ? null
      : roundTemperature(computeWindChill(tempC, windKmh));
  }
  if (tempC >= 20 && dewPointC !== null) {
    const humidex = computeHumidex(tempC, dewPointC);
    return humidex >= tempC + 1 ? roundTemperature(humidex) : tempC;
  }
  return tempC;
}
