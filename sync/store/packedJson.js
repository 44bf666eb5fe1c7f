// A snapshot repeats the same ids and property names thousands of times. Packing stores each once:
// a primitive becomes an index into `values`, and an object or array becomes
// `[shapeIndex, ...children]`, where `shapes[shapeIndex]` is the key list, or null for an array.

function createInternTable() {
  const items = [];
  const indexesByKey = new Map();
  function internItem(item, key = item) {
    if (!indexesByKey.has(key)) indexesByKey.set(key, items.push(item) - 1);
    return indexesByKey.get(key);
  }
  return { items, internItem };
}

/** Serialises JSON `data` so that repeated primitives and key lists take up space only once. */
export function packJson(data) {
  const values = createInternTable();
  const shapes = createInternTable();

  function packNode(node) {
    if (node === null || typeof node !== 'object') return values.internItem(node);
    const keys = Array.isArray(node) ? null : Object.keys(node);
    return [shapes.internItem(keys, JSON.stringify(keys)), ...Object.values(node).map(packNode)];
  }

  const root = packNode(data);
  return JSON.stringify({ values: values.items, shapes: shapes.items, root });
}

/** Parses the result of `packJson`. */
export function unpackJson(text) {
  const { values, shapes, root } = JSON.parse(text);

  function unpackNode(node) {
    if (typeof node === 'number') return values[node];
    const keys = shapes[node[0]];
    const children = node.slice(1).map(unpackNode);
    return keys ? Object.fromEntries(keys.map((key, index) => [key, children[index]])) : children;
  }

  return unpackNode(root);
}
