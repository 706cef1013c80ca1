/** A comparator that orders by each key in turn, lowest first. */
export const by =
  (...keys) =>
  (a, b) => {
    for (const key of keys) {
      const left = key(a);
      const right = key(b);
      if (left !== right) return left < right ? -1 : 1;
    }
    return 0;
  };

/** The item that sorting would put first, or undefined for no items. */
export const firstBy = (items, compare) =>
  items.reduce((first, item) => (compare(item, first) < 0 ? item : first), items[0]);

export const shuffled = (items, random) =>
  items
    .map((item) => ({ item, rank: random() }))
    .sort(by(({ rank }) => rank))
    .map(({ item }) => item);

/** Rows sorted by `key`, with `row` added in its place or replacing the one that shares its key. */
export function withRow(rows, row, key) {
  const place = rows.findLastIndex((other) => other[key] < row[key]) + 1;
  const replaces = rows[place]?.[key] === row[key];
  return rows.slice(0, place).concat(row, rows.slice(place + Number(replaces)));
}
