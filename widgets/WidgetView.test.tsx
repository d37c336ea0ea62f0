import * as fc from 'fast-check';

import { WIDGET_TYPES, type WidgetType } from '@/lib/widgets/widgetCatalog';
import { getWidgetContent } from '@/lib/widgets/widgetContent';
import { createSnapshot } from '@/test/createSnapshot';
import { PROPERTY_OPTIONS } from '@/test/propertyOptions';
import { inspectWidget } from '@/test/widgetDrawing';
import { WIDGET_SAMPLES, WIDGET_SIZES } from '@/test/widgetSamples';

import { WidgetView, type WidgetViewProps } from './WidgetView';

const LOCAL_TIME = '2027-01-11T14:05:00';

function drawWidget(
  type: WidgetType,
  props: Partial<WidgetViewProps> = {},
  snapshot = WIDGET_SAMPLES.typical.snapshot,
) {
  const reading = { content: getWidgetContent(type, snapshot, 'C'), takenAt: LOCAL_TIME };
  return inspectWidget(
    <WidgetView type={type} size={WIDGET_SIZES.fourByOne} scheme="light" reading={reading} {...props} />,
  );
}

describe.each(WIDGET_TYPES)('the %s widget', (type) => {
  describe.each([
    ['light', '#FFFFFF'],
    ['dark', '#141517'],
  ] as const)('in the %s theme', (scheme, backgroundColor) => {
    test('builds at every size, with its update time', () => {
      for (const size of Object.values(WIDGET_SIZES)) {
        const { rootProps, texts } = drawWidget(type, { scheme, size });
        expect(rootProps).toMatchObject({ backgroundColor });
        expect(texts).toContain('14:05');
      }
    });

    test('shows Not available and no number when every value is null', () => {
      for (const size of Object.values(WIDGET_SIZES)) {
        const { texts } = drawWidget(type, { scheme, size }, WIDGET_SAMPLES.unavailable.snapshot);
        expect(texts).toContain('Not available');
        expect(texts.filter((text) => /\d|null|undefined|NaN/.test(text))).toEqual(['14:05']);
      }
    });

    test('says that it is measuring before the first reading', () => {
      expect(drawWidget(type, { scheme, reading: null }).texts).toContain('Measuring…');
    });
  });

  test('has no negative or non-finite dimension at any size that a launcher reports', () => {
    const sizes = fc.record({ width: fc.nat(1300), height: fc.nat(900) });
    const samples = fc.constantFrom(...Object.values(WIDGET_SAMPLES));
    fc.assert(
      fc.property(sizes, samples, (size, { snapshot }) => {
        const { allProps, svgs } = drawWidget(type, { size }, snapshot);
        const numbers = allProps.flatMap(Object.values).filter((value) => typeof value === 'number');
        expect(numbers.filter((value) => !Number.isFinite(value) || value < 0)).toEqual([]);
        expect(svgs.join()).not.toMatch(/NaN|Infinity|(width|height)="-/);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  ['battery', ['82 %', 'Battery', '14:05', '3,712 mAh', 'Charging', '31.4 °C']],
  ['cpu', ['CPU', '14:05', '37 %', 'estimated', '2.1 GHz']],
  ['storage', ['Storage', '14:05', '54.2 GB', 'free of 128 GB']],
  ['traffic', ['Traffic · Wi-Fi', '14:05', 'Download', '1.2 MB/s', 'Upload', '48.0 kB/s']],
  ['temps', ['Temperatures', '14:05', 'CPU', '42 °C', 'GPU', '38 °C', 'Battery', '31 °C']],
] as const)('the full %s widget shows its values', (type, expectedTexts) => {
  expect(drawWidget(type).texts).toEqual(expectedTexts);
});

test.each([
  ['battery', 'Battery: 82 %, Charge 3,712 mAh, Status Charging, Temp 31.4 °C. Updated 14:05'],
  ['cpu', 'CPU: 37 % estimated, Clock 2.1 GHz, Cores 8. Updated 14:05'],
  ['storage', 'Storage: 54.2 GB free, Used 73.8 GB, Total 128 GB. Updated 14:05'],
  ['traffic', 'Traffic: Download 1.2 MB/s, Upload 48.0 kB/s. Updated 14:05'],
  ['temps', 'Temperatures: CPU 42 °C, GPU 38 °C, Battery 31 °C. Updated 14:05'],
] as const)('the smallest %s widget still speaks every value', (type, accessibilityLabel) => {
  expect(drawWidget(type, { size: WIDGET_SIZES.minimum }).rootProps).toMatchObject({ accessibilityLabel });
});

test.each([
  ['battery', 'coregauge://detail/battery'],
  ['cpu', 'coregauge://detail/cpu'],
  ['storage', 'coregauge://detail/storage'],
  ['traffic', 'coregauge://detail/network'],
  ['temps', 'coregauge://detail/temps'],
] as const)('a tap on the %s widget opens %s', (type, uri) => {
  expect(drawWidget(type).rootProps).toMatchObject({ clickAction: 'OPEN_URI', clickActionData: { uri } });
});

test('estimated load says so at every size', () => {
  for (const size of Object.values(WIDGET_SIZES))
    expect(drawWidget('cpu', { size }).texts).toContain('estimated');
});

test('measured load is not labelled as estimated', () => {
  expect(drawWidget('cpu', {}, createSnapshot()).texts).toEqual(['CPU', '14:05', '37 %', 'load', '2.1 GHz']);
});

test('a battery widget two cells wide keeps the gauge and every value', () => {
  const { texts, svgs } = drawWidget('battery', { size: WIDGET_SIZES.twoByOne });
  expect(texts).toEqual(expect.arrayContaining(['82 %', '3,712 mAh', 'Charging', '31.4 °C']));
  expect(svgs).toHaveLength(1);
});

test('the ring covers the charged fraction of its circumference', () => {
  const [, arcLength, circumference] =
    /stroke-dasharray="(\S+) (\S+)"/.exec(drawWidget('battery').svgs.join()) ?? [];
  expect(Number(arcLength) / Number(circumference)).toBeCloseTo(0.82);
});

test('a gauge has a whole-number size, so that Android scales it without a margin', () => {
  const { svgs } = drawWidget('storage', { size: WIDGET_SIZES.twoByOne });
  expect(svgs).toEqual([expect.stringMatching(/^<svg [^>]*width="\d+" height="\d+"/)]);
});

test('the ring of an empty battery has no arc', () => {
  expect(drawWidget('battery', {}, createSnapshot({ battery: { pct: 0 } })).svgs.join()).not.toContain(
    'dasharray',
  );
});

test('the compact temperature names the battery when no CPU sensor is readable', () => {
  const { texts } = drawWidget('temps', { size: WIDGET_SIZES.minimum }, createSnapshot({ temps: null }));
  expect(texts).toEqual(['Temperatures', '14:05', '30 °C', 'Battery']);
});
