/** Counts off `total` units of long work, reporting each new percent and giving the screen a turn. */
export function createPacer(total, onProgress = () => {}) {
  let done = 0;
  let shown = 0;
  return async (units) => {
    done += units;
    const percent = Math.floor((100 * done) / total);
    if (percent > shown) onProgress(percent / 100);
    shown = percent;
    await new Promise((resolve) => setTimeout(resolve));
  };
}

/** Reports one stage's own 0 to 1 as the stretch from `start` to `end` of the whole job. */
export const stageOf = (onProgress, start, end) => (share) =>
  onProgress?.(start + share * (end - start));

/** Calls `visit(slice, isLast)` on an array or bytes piece by piece, without freezing the screen. */
export async function inSlices(items, size, visit, advance) {
  for (let start = 0; start < items.length; start += size) {
    const slice = items.slice(start, start + size);
    await visit(slice, start + size >= items.length);
    await advance(slice.length);
  }
}
