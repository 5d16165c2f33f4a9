import { buildStoneSvg } from './stoneSvg';

describe('buildStoneSvg', () => {
  it('draws the glyph of runeId', () => {
    expect(buildStoneSvg({ runeId: 'kenaz', reversed: false })).toContain('d="M44 18L12 50L44 82"');
  });

  it.each([
    [false, ['rotate(0)', 'rotate(0)']],
    [true, ['rotate(180)', 'rotate(180)']],
  ])('with reversed %s, gives the highlight and the glyph %j', (reversed, expectedRotations) => {
    const svg = buildStoneSvg({ runeId: 'fehu', reversed });

    expect(svg.match(/rotate\(\d+\)/g)).toEqual(expectedRotations);
  });

  it('keeps the highlight below a reversed glyph', () => {
    expect(buildStoneSvg({ runeId: 'fehu', reversed: true })).toContain(
      'translate(50 61.3) rotate(180)',
    );
  });

  it('fills the face with a gradient whose id is specific to the rune', () => {
    const svg = buildStoneSvg({ runeId: 'uruz', reversed: false });

    expect(svg).toContain('<radialGradient id="stone-face-uruz"');
    expect(svg).toContain('fill="url(#stone-face-uruz)"');
  });
});
