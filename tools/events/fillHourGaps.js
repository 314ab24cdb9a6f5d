const HOUR_MS = 3_600_000;
const MAX_FILLED_HOURS = 4;

/**
 * Converts the server's `uploadsPerHour`, which omits empty hours, to bars of
 * `{time, count}`. A short break gets a bar for each hour; a long one, such as
 * the night between two days, gets none.
 */
export const fillHourGaps = uploadsPerHour =>
  uploadsPerHour.flatMap(({hour, count}, index) => {
    const time = Date.parse(hour);
    const nextHour = uploadsPerHour[index + 1]?.hour;
    const gap = nextHour ? (Date.parse(nextHour) - time) / HOUR_MS - 1 : 0;
    const emptyBars = Array.from(
      {length: gap > MAX_FILLED_HOURS ? 0 : gap},
      (_, offset) => ({time: time + (offset + 1) * HOUR_MS, count: 0}),
    );
    return [{time, count}, ...emptyBars];
  });
