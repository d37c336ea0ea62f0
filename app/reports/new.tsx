export { ReportBuilderScreen as default } from '@/components/reports/ReportBuilderScreen';
