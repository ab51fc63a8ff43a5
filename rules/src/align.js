/**
 * Pairs items of two lists, keeping the order of both, so that the pairs' `likeness` adds up to the most.
 * Only a pair whose likeness is above zero is made. Gives that `total`, and `pairs` of indexes.
 */
export function align(left, right, likeness) {
  const best = Array.from({ length: left.length + 1 }, () => new Float64Array(right.length + 1));
  for (let i = left.length - 1; i >= 0; i--) {
    for (let j = right.length - 1; j >= 0; j--) {
      best[i][j] = Math.max(best[i + 1][j], best[i][j + 1], best[i + 1][j + 1] + likeness(left[i], right[j]));
    }
  }
  const pairs = [];
  for (let i = 0, j = 0; i < left.length && j < right.length;) {
    const gain = likeness(left[i], right[j]);
    if (gain > 0 && best[i][j] === best[i + 1][j + 1] + gain) pairs.push([i++, j++]);
    else if (best[i][j] === best[i + 1][j]) i++;
    else j++;
  }
  return { total: best[0][0], pairs };
}

/** One list from two aligned ones. Each pair is `join`ed, and the rest fall in as `isBefore(right, left)` says. */
export function weave(left, right, pairs, { join, isBefore }) {
  const woven = [];
  let [i, j] = [0, 0];
  for (const [leftStop, rightStop] of [...pairs, [left.length, right.length]]) {
    while (i < leftStop || j < rightStop) {
      const rightIsNext = i === leftStop || (j < rightStop && isBefore(right[j], left[i]));
      woven.push(rightIsNext ? right[j++] : left[i++]);
    }
    if (i < left.length) woven.push(join(left[i++], right[j++]));
  }
  return woven;
}
