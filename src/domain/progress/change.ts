/** Returns the change from `previous` to `current` as a share rounded to whole percent, or null from 0. */
export function getRelativeChange(current: number, previous: number): number | null {
  return previous > 0 ? Math.round((current / previous - 1) * 100) / 100 : null;
}

export type Direction = 'down' | 'steady' | 'up';

export function getDirection(change: number): Direction {
  if (change === 0) return 'steady';
  return change < 0 ? 'down' : 'up';
}
