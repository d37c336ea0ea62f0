import type { Services } from '@/services/createServices';

export async function seedReports(_services: Services, _scenarios: ReadonlySet<string>) {}
