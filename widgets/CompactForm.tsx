import { FlexWidget } from 'react-native-android-widget';

import type { Metric } from '@/lib/widgets/widgetContent';

import type { Canvas, FormProps } from './canvas';
import { BarGauge } from './gauges';
import { Header, Headline, Spacer, TextLine, TextRow } from './textParts';

const LABEL_SIZE = 9;
const HEADLINE_SIZES = { value: 14, unavailable: 12, suffix: LABEL_SIZE };
const GAUGE_MIN_HEIGHT = 48;
/** Room for the header, the headline, the gauge and three details. */
const DETAILS_MIN_HEIGHT = 82;

function DetailRow({ canvas, label, value }: Metric & { canvas: Canvas }) {
  return (
    <TextRow>
      <TextLine canvas={canvas} text={label} size={LABEL_SIZE} />
      <Spacer />
      <TextLine canvas={canvas} text={value} size={LABEL_SIZE} color={canvas.colors.text} />
    </TextRow>
  );
}

/** The headline, then the gauge and the details as the height allows. */
export function CompactForm({ canvas, title, time, content }: FormProps) {
  const { headline, qualifier, gaugePct, details } = content;
  const visibleDetails = canvas.height >= DETAILS_MIN_HEIGHT ? details : [];
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      <Header canvas={canvas} title={title} time={time} size={LABEL_SIZE} />
      <Headline canvas={canvas} text={headline} suffix={qualifier} sizes={HEADLINE_SIZES} />
      {gaugePct !== undefined && canvas.height >= GAUGE_MIN_HEIGHT ? (
        <FlexWidget style={{ paddingBottom: 4 * canvas.scale }}>
          <BarGauge canvas={canvas} pct={gaugePct} height={4} />
        </FlexWidget>
      ) : null}
      {visibleDetails.map((metric) => (
        <DetailRow key={metric.label} canvas={canvas} {...metric} />
      ))}
    </FlexWidget>
  );
}
