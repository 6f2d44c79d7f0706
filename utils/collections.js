import pickBy from 'lodash/pickBy';

/** Returns a copy of `items` with the element at `fromIndex` moved to `toIndex`. */
export function moveItem(items, fromIndex, toIndex) {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

export const diffFields = (before, after) =>
  pickBy(after, (value, field) => value !== before[field]);
