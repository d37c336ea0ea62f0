import type { Services } from '@/services/createServices';

export async function seedWidgets(_services: Services, _scenarios: ReadonlySet<string>) {}
