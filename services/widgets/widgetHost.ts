export type { WidgetHost } from '@/lib/widgets/widgetHost';
