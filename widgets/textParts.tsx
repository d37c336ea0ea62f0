import type { ReactNode } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { FONT_FAMILIES, type HexColor } from '@/constants/design';
import { NOT_AVAILABLE } from '@/lib/format/quantities';

import type { Canvas } from './canvas';

/** A TextView line spans the font's bounding box, which for Inter is 1.45 em. */
const LINE_HEIGHT_EM = 1.45;

interface TextLineProps {
  canvas: Canvas;
  text: string;
  size: number;
  /** Muted by default. */
  color?: HexColor;
  isBold?: boolean;
}

export function TextLine({ canvas, text, size, color = canvas.colors.muted, isBold }: TextLineProps) {
  const fontSize = size * canvas.scale;
  const fontFamily = isBold ? FONT_FAMILIES.bold : FONT_FAMILIES.medium;
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      // The launcher fixes the bitmap's size, so text grows with the widget and not with the font scale.
      allowFontScaling={false}
      style={{ color, fontFamily, fontSize, height: fontSize * LINE_HEIGHT_EM }}
    />
  );
}

/** A large value. "Not available" is longer than any number, so it takes `unavailableSize`. */
export function ValueLine({ unavailableSize, ...props }: TextLineProps & { unavailableSize: number }) {
  const { canvas, text, size, color = canvas.colors.text } = props;
  const height = size * canvas.scale * LINE_HEIGHT_EM;
  if (text !== NOT_AVAILABLE) return <TextLine {...props} color={color} isBold />;
  return (
    <FlexWidget style={{ height, justifyContent: 'center' }}>
      <TextLine canvas={canvas} text={text} size={unavailableSize} />
    </FlexWidget>
  );
}

/** Takes the free space of its row or column. */
export function Spacer() {
  return <FlexWidget style={{ flex: 1 }} />;
}

/** A row of texts. LinearLayout aligns the baselines of bottom-aligned children. */
export function TextRow({ children }: { children: ReactNode }) {
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'flex-end' }}>
      {children}
    </FlexWidget>
  );
}

interface HeadlineProps {
  canvas: Canvas;
  text: string;
  suffix: string | null;
  sizes: { value: number; unavailable: number; suffix: number };
}

export function Headline({ canvas, text, suffix, sizes }: HeadlineProps) {
  return (
    <TextRow>
      <ValueLine canvas={canvas} text={text} size={sizes.value} unavailableSize={sizes.unavailable} />
      {suffix ? <FlexWidget style={{ width: (sizes.suffix / 3) * canvas.scale }} /> : null}
      {suffix ? <TextLine canvas={canvas} text={suffix} size={sizes.suffix} /> : null}
    </TextRow>
  );
}

interface HeaderProps {
  canvas: Canvas;
  title: string;
  time: string;
  size: number;
}

export function Header({ canvas, title, time, size }: HeaderProps) {
  return (
    <TextRow>
      <TextLine canvas={canvas} text={title} size={size} color={canvas.accent} />
      <Spacer />
      <TextLine canvas={canvas} text={time} size={size} />
    </TextRow>
  );
}
