export const CATEGORIES = [
  'system',
  'cpu',
  'ram',
  'battery',
  'display',
  'storage',
  'temps',
  'network',
] as const;

export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_TITLES: Record<Category, string> = {
  system: 'System',
  cpu: 'CPU',
  ram: 'RAM',
  battery: 'Battery',
  display: 'Display',
  storage: 'Storage',
  temps: 'Temperatures',
  network: 'Network',
};

export function parseCategory(text: unknown): Category | null {
  return CATEGORIES.find((category) => category === text) ?? null;
}
