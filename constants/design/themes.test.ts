import { getTint, THEMES, type HexColor, type StatusTone } from './themes';

function parseChannels(color: HexColor) {
  return color.match(/\w\w/g)!.map((pair) => parseInt(pair, 16) / 255);
}

function blendChannels(overlay: HexColor, base: HexColor) {
  const overlayChannels = parseChannels(overlay);
  const alpha = overlayChannels[3]!;
  return parseChannels(base).map((channel, index) => overlayChannels[index]! * alpha + channel * (1 - alpha));
}

function getLuminance(channels: number[]) {
  const [red, green, blue] = channels.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(foreground: HexColor, backgroundChannels: number[]) {
  const luminances = [getLuminance(parseChannels(foreground)), getLuminance(backgroundChannels)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))('$scheme theme', ({ colors, tones, toneTexts }) => {
  const surfaces = [colors.background, colors.card, colors.inset];

  it.each(Object.entries({ text: colors.text, muted: colors.muted, ...toneTexts }))(
    '%s text has a contrast of 4.5 on every surface',
    (_name, color) => {
      const contrasts = surfaces.map((surface) => getContrast(color, parseChannels(surface)));
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(Object.keys(toneTexts) as StatusTone[])('%s text has a contrast of 4.5 on its tint', (tone) => {
    const contrasts = [colors.background, colors.card].map((surface) =>
      getContrast(toneTexts[tone], blendChannels(getTint(tones[tone]), surface)),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(tones))('the %s tone has a contrast of 4.5 on a card', (_name, color) => {
    expect(getContrast(color, parseChannels(colors.card))).toBeGreaterThanOrEqual(4.5);
  });

  it.each([colors.primaryButton, colors.dangerButton])('button text has a contrast of 4.5 on %s', (fill) => {
    expect(getContrast(colors.onButton, parseChannels(fill))).toBeGreaterThanOrEqual(4.5);
  });
});
