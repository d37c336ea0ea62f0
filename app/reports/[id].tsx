export { ReportViewerScreen as default } from '@/components/reports/ReportViewerScreen';
