export type DayRow<Entry> =
  | { kind: 'day'; key: string; time: string }
  | { kind: 'entry'; key: string; entry: Entry; isFirst: boolean; isLast: boolean };

/** Flattens entries, sorted by time, into list rows with a header before each day of the device's zone. */
export function buildDayRows<Entry extends { id: string }>(
  entries: Entry[],
  getTime: (entry: Entry) => string,
): DayRow<Entry>[] {
  const days = entries.map((entry) => new Date(getTime(entry)).toDateString());
  return entries.flatMap((entry, index): DayRow<Entry>[] => {
    const isFirst = days[index] !== days[index - 1];
    const isLast = days[index] !== days[index + 1];
    const row: DayRow<Entry> = { kind: 'entry', key: entry.id, entry, isFirst, isLast };
    return isFirst ? [{ kind: 'day', key: `day-${entry.id}`, time: getTime(entry) }, row] : [row];
  });
}
