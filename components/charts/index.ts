export { Bar } from './Bar';
export { ChartCard } from './ChartCard';
export type { ChartMarker, ChartSeries } from './chartTypes';
export { Legend } from './Legend';
export { LineChart } from './LineChart';
export { Ring } from './Ring';
export { Sparkline } from './Sparkline';
