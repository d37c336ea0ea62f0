export { DataSourcesScreen as default } from '@/components/diagnostics/DataSourcesScreen';
