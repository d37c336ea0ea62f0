import type { Services } from '@/services/createServices';

export async function seedHistory(_services: Services, _scenarios: ReadonlySet<string>) {}
