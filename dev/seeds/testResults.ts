import type { Services } from '@/services/createServices';

export async function seedTestResults(_services: Services, _scenarios: ReadonlySet<string>) {}
