// NFD leaves these letters unchanged. `toLowerCase` gives ς for a Σ that ends a partly typed word.
const BASE_LETTERS: Record<string, string> = { đ: 'd', ı: 'i', ł: 'l', ø: 'o', ß: 'ss', ς: 'σ' };

/** Removes case, accents, hyphens and apostrophes, so that "wifi" matches "Wi-Fi". */
function normaliseSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’-]/g, '')
    .replace(/[đıłøßς]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Normalizes `items` once. The returned function keeps, in order, those that contain every word of `query`. */
export function createSearch<Item>(items: readonly Item[], getSearchText: (item: Item) => string) {
  const indexedItems = items.map((item) => ({ item, text: normaliseSearchText(getSearchText(item)) }));
  return function searchItems(query: string): Item[] {
    const words = normaliseSearchText(query).split(/\s+/);
    return indexedItems
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ item }) => item);
  };
}
