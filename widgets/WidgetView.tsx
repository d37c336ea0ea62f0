import { FlexWidget } from 'react-native-android-widget';

import { RADII, THEMES, type ColorScheme } from '@/constants/design';
import { formatTimeOfDay } from '@/lib/format/dateTime';
import {
  MIN_WIDGET_SIZE,
  WIDGET_CATALOG,
  type WidgetSize,
  type WidgetType,
} from '@/lib/widgets/widgetCatalog';
import { describeContent, type WidgetContent } from '@/lib/widgets/widgetContent';

import type { Canvas } from './canvas';
import { CompactForm } from './CompactForm';
import { FULL_FORMS } from './fullForms';
import { TextLine } from './textParts';

const MAX_SCALE = 1.5;
const LOADING_TEXT = 'Measuring…';

/** The smallest size of each layout, and its padding, in units. The first layout that fits is used. */
const FULL_LAYOUT = { width: 240, height: 92, paddingX: 12, paddingY: 7 };
const DETAILED_LAYOUT = { width: 114, height: 92, paddingX: 10, paddingY: 4.5 };
const MINIMAL_LAYOUT = { ...MIN_WIDGET_SIZE, paddingX: 8, paddingY: 2 };

export interface WidgetReading {
  content: WidgetContent;
  /** ISO 8601. */
  takenAt: string;
}

export interface WidgetViewProps {
  type: WidgetType;
  size: WidgetSize;
  scheme: ColorScheme;
  /** Null while the first reading is being taken. */
  reading: WidgetReading | null;
}

function chooseLayout(size: WidgetSize) {
  const layout =
    [FULL_LAYOUT, DETAILED_LAYOUT].find(
      ({ width, height }) => size.width >= width && size.height >= height,
    ) ?? MINIMAL_LAYOUT;
  // A launcher reports a size of 0 until it has laid the widget out.
  const width = Math.max(size.width, MIN_WIDGET_SIZE.width);
  const height = Math.max(size.height, MIN_WIDGET_SIZE.height);
  const scale = Math.min(width / layout.width, height / layout.height, MAX_SCALE);
  const area = { width: width / scale - 2 * layout.paddingX, height: height / scale - 2 * layout.paddingY };
  return { isFull: layout === FULL_LAYOUT, area, scale };
}

/** Any of the five widgets. Like every component in this directory, it must use no hook or fragment. */
export function WidgetView({ type, size, scheme, reading }: WidgetViewProps) {
  const { title, category } = WIDGET_CATALOG[type];
  const { colors, tones } = THEMES[scheme];
  const { isFull, area, scale } = chooseLayout(size);
  const canvas: Canvas = { ...area, scale, colors, accent: tones[category] };
  const Form = isFull ? FULL_FORMS[type] : CompactForm;
  const time = reading ? formatTimeOfDay(reading.takenAt) : '';
  const description = reading ? `${describeContent(reading.content)}. Updated ${time}` : LOADING_TEXT;
  return (
    <FlexWidget
      accessibilityLabel={`${title}: ${description}`}
      clickAction="OPEN_URI"
      clickActionData={{ uri: `coregauge://detail/${category}` }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.card,
        borderColor: colors.border,
        borderWidth: 1,
        borderRadius: Math.min(RADII.sheet, size.height / 4),
      }}
    >
      <FlexWidget style={{ width: area.width * scale }}>
        {reading ? (
          <Form canvas={canvas} title={title} time={time} content={reading.content} />
        ) : (
          <FlexWidget style={{ width: 'match_parent', alignItems: 'center' }}>
            <TextLine canvas={canvas} text={title} size={11} color={canvas.accent} />
            <TextLine canvas={canvas} text={LOADING_TEXT} size={12} />
          </FlexWidget>
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
