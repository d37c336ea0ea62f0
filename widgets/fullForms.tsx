import { FlexWidget, OverlapWidget } from 'react-native-android-widget';

import { NOT_AVAILABLE } from '@/lib/format/quantities';
import type { WidgetType } from '@/lib/widgets/widgetCatalog';
import { formatMetric } from '@/lib/widgets/widgetContent';

import type { FormProps } from './canvas';
import { BarGauge, CoreBars, RingGauge } from './gauges';
import { Header, Headline, TextLine, ValueLine } from './textParts';

const HEADER_SIZE = 11;
const CAPTION_SIZE = 11;
const HEADLINE_SIZES = { value: 24, unavailable: 15, suffix: CAPTION_SIZE };
const RING_DIAMETER = 72;
const RING_GAP = 14;
const CPU_TEXT_WIDTH = 132;

function RingForm({ canvas, title, time, content }: FormProps) {
  const { scale, colors } = canvas;
  const ringSize = { width: RING_DIAMETER * scale, height: RING_DIAMETER * scale };
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
      <OverlapWidget style={{ ...ringSize, marginRight: RING_GAP * scale }}>
        <RingGauge canvas={canvas} pct={content.gaugePct ?? null} diameter={RING_DIAMETER} />
        <FlexWidget style={{ ...ringSize, alignItems: 'center', justifyContent: 'center' }}>
          <ValueLine canvas={canvas} text={content.headline} size={16} unavailableSize={8.5} />
        </FlexWidget>
      </OverlapWidget>
      <FlexWidget style={{ width: (canvas.width - RING_DIAMETER - RING_GAP) * scale }}>
        <Header canvas={canvas} title={title} time={time} size={HEADER_SIZE} />
        {content.details.map((metric, index) =>
          index === 0 && metric.value !== NOT_AVAILABLE ? (
            <TextLine
              key={metric.label}
              canvas={canvas}
              text={metric.value}
              size={16}
              color={colors.text}
              isBold
            />
          ) : (
            <TextLine key={metric.label} canvas={canvas} text={formatMetric(metric)} size={CAPTION_SIZE} />
          ),
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

function CoresForm({ canvas, title, time, content }: FormProps) {
  const { headline, qualifier, caption = '', coreLoadPct = [] } = content;
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      <Header canvas={canvas} title={title} time={time} size={HEADER_SIZE} />
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', paddingTop: 2 * canvas.scale }}>
        <FlexWidget style={{ width: CPU_TEXT_WIDTH * canvas.scale }}>
          <Headline canvas={canvas} text={headline} suffix={qualifier} sizes={HEADLINE_SIZES} />
          <TextLine canvas={canvas} text={caption} size={CAPTION_SIZE} />
        </FlexWidget>
        <CoreBars canvas={canvas} loadPct={coreLoadPct} width={canvas.width - CPU_TEXT_WIDTH} height={40} />
      </FlexWidget>
    </FlexWidget>
  );
}

function BarForm({ canvas, title, time, content }: FormProps) {
  const { headline, qualifier, caption, gaugePct = null } = content;
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      <Header canvas={canvas} title={title} time={time} size={HEADER_SIZE} />
      <FlexWidget style={{ width: 'match_parent', paddingVertical: 3 * canvas.scale }}>
        <Headline
          canvas={canvas}
          text={headline}
          suffix={qualifier && `${qualifier} ${caption}`}
          sizes={HEADLINE_SIZES}
        />
      </FlexWidget>
      <BarGauge canvas={canvas} pct={gaugePct} height={8} />
    </FlexWidget>
  );
}

function ColumnsForm({ canvas, title, time, content }: FormProps) {
  const { caption, columns = [] } = content;
  const columnWidth = (canvas.width / columns.length) * canvas.scale;
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      <Header
        canvas={canvas}
        title={caption ? `${title} · ${caption}` : title}
        time={time}
        size={HEADER_SIZE}
      />
      <FlexWidget style={{ flexDirection: 'row', paddingTop: 8 * canvas.scale }}>
        {columns.map(({ label, value }) => (
          <FlexWidget key={label} style={{ width: columnWidth }}>
            <TextLine canvas={canvas} text={label} size={CAPTION_SIZE} />
            <ValueLine canvas={canvas} text={value} size={18} unavailableSize={10} />
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

export const FULL_FORMS: Record<WidgetType, typeof RingForm> = {
  battery: RingForm,
  cpu: CoresForm,
  storage: BarForm,
  traffic: ColumnsForm,
  temps: ColumnsForm,
};
