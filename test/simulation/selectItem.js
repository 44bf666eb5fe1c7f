/** Returns the element at `index` modulo the length, or undefined if `items` is empty. */
export function selectItem(items, index) {
  return items[index % items.length];
}
