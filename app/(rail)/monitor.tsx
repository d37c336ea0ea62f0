export { MonitorScreen as default } from '@/components/monitor/MonitorScreen';
