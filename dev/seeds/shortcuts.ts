import type { Services } from '@/services/createServices';

export async function seedShortcuts(_services: Services, _scenarios: ReadonlySet<string>) {}
