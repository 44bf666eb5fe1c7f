// Unicode defines no decomposition for these letters.
const ASCII_BY_LETTER = { æ: 'ae', đ: 'd', ð: 'd', ı: 'i', ł: 'l', ø: 'o', œ: 'oe', ß: 'ss' };

/** Returns `name` in lower case without diacritics or apostrophes, for searching and sorting. */
export function normalizeName(name) {
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .replace(/[æđðıłøœß]/g, (letter) => ASCII_BY_LETTER[letter]);
}

/** Returns a predicate that accepts a name containing every word of `query`, in any order. */
export function createNameMatcher(query) {
  const words = normalizeName(query).split(/[\s,-]+/);
  return (name) => {
    const normalizedName = normalizeName(name);
    return words.every((word) => normalizedName.includes(word));
  };
}
