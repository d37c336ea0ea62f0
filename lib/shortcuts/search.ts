// These letters have no canonical decomposition, so NFD leaves their stroke in place.
const BASE_LETTERS: Record<string, string> = { đ: 'd', ı: 'i', ł: 'l', ø: 'o' };

/** Removes case, accents, hyphens and apostrophes, so that "wifi" matches "Wi-Fi". */
function normaliseText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’-]/g, '')
    .replace(/[đıłø]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Normalises `items` once. The returned function keeps, in order, those that contain every word of `query`. */
export function createSearch<Item>(items: readonly Item[], getSearchText: (item: Item) => string) {
  const indexedItems = items.map((item) => ({ item, text: normaliseText(getSearchText(item)) }));
  return function searchItems(query: string): Item[] {
    const words = normaliseText(query).split(/\s+/);
    return indexedItems
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ item }) => item);
  };
}
