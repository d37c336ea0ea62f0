import type { HexColor, Theme } from '@/constants/design';
import type { WidgetSize } from '@/lib/widgets/widgetCatalog';
import type { WidgetContent } from '@/lib/widgets/widgetContent';

/**
 * What a form draws on. The library calls components as plain functions, so this prop replaces context.
 * Forms are laid out in units: `width` and `height` are the area inside the padding, and a unit is `scale` dp.
 */
export interface Canvas extends WidgetSize {
  scale: number;
  colors: Theme['colors'];
  accent: HexColor;
}

export interface FormProps {
  canvas: Canvas;
  title: string;
  /** The time of the reading: "14:05". */
  time: string;
  content: WidgetContent;
}
