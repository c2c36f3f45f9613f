import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildXmpPreset } from '../../dev/seed/presets.js';
import { PresetError } from './preset-error.js';
import { importPresetFile } from './preset-file.js';
import { applyStyle } from './rendering.js';

const LRTEMPLATE = `s = {
  title = ZSTR "$$$/Presets/Faded=Délavé 褪色",
  type = "Develop",
  value = { settings = { Exposure2012 = -0.5, ToneCurvePV2012 = { 0, 40, 255, 255, }, }, },
}`;

const CURVE_ELEMENT =
  '<crs:ToneCurvePV2012><rdf:Seq><rdf:li>0, 40</rdf:li><rdf:li>255, 255</rdf:li></rdf:Seq></crs:ToneCurvePV2012>';

function buildIdentityCube(size) {
  const rows = Array.from({ length: size ** 3 }, (_value, index) =>
    [1, size, size * size]
      .map((stride) => (Math.floor(index / stride) % size) / (size - 1))
      .join(' '),
  );
  return [`LUT_3D_SIZE ${size}`, ...rows].join('\n');
}

const SAMPLE_FILES = [
  ['a.xmp', buildXmpPreset({ Exposure2012: '-0.50' }, CURVE_ELEMENT)],
  ['a.LRTEMPLATE', LRTEMPLATE],
  ['a.cube', `# Comment\nTITLE "Test"\n\n${buildIdentityCube(2)}\n`],
];

function importText(filename, text) {
  return importPresetFile(filename, Buffer.from(text));
}

async function styleColor(style, color) {
  const image = { data: Buffer.from(color), width: 1, height: 1 };
  await applyStyle(image, style);
  return [...image.data];
}

describe('reading', () => {
  it.each(SAMPLE_FILES)(
    'gives the same result for %s with CRLF and a byte-order mark',
    (filename, text) => {
      const windowsText = `\ufeff${text.replaceAll('\n', '\r\n')}`;

      expect(importText(filename, windowsText).lut.equals(importText(filename, text).lut)).toBe(
        true,
      );
    },
  );

  it('gives the same result for an .xmp and an .lrtemplate with the same settings', () => {
    expect(importText(...SAMPLE_FILES[0]).lut.equals(importText(...SAMPLE_FILES[1]).lut)).toBe(
      true,
    );
  });

  it('lists only the ignored settings that would have an effect', () => {
    const text = buildXmpPreset({
      Vibrance: 10,
      GrainAmount: 20,
      GrainSize: 25,
      Texture: 5,
      LuminanceSmoothing: 0,
      WhiteBalance: 'As Shot',
    });

    expect(importText('a.xmp', text).ignoredSettings).toEqual(['Grain', 'Texture']);
  });

  it('does not apply a setting that is nested in a profile', () => {
    const text = buildXmpPreset(
      { Vibrance: 10 },
      '<crs:Look><rdf:Description crs:Clarity2012="50"/></crs:Look>',
    );

    expect(importText('a.xmp', text)).toMatchObject({
      effects: { clarity: 0 },
      ignoredSettings: ['Profile'],
    });
  });

  it.each([
    ['preset_unsupported_type', 'a.dng', ''],
    ['preset_not_develop', 'a.lrtemplate', 's = { type = "Export" }'],
    ['preset_not_develop', 'a.xmp', buildXmpPreset({})],
    [
      'preset_no_effect',
      'a.xmp',
      buildXmpPreset({ CameraProfile: 'Camera Vivid', Exposure2012: '0.00' }),
    ],
    ['preset_malformed', 'a.xmp', '<x:xmpmeta'],
    ['preset_malformed', 'a.xmp', buildXmpPreset({ Exposure2012: 'bright' })],
    ['preset_malformed', 'a.cube', 'LUT_3D_SIZE 2\n0 0 0'],
    ['preset_too_large', 'a.cube', 'LUT_3D_SIZE 256'],
  ])('refuses with %s a file like %s', (code, filename, text) => {
    expect(() => importText(filename, text)).toThrow(expect.objectContaining({ code }));
  });

  it.each(SAMPLE_FILES)('throws nothing but PresetError for a damaged %s', (filename, text) => {
    fc.assert(
      fc.property(fc.nat(text.length), fc.nat(20), fc.string(), (start, length, replacement) => {
        const [error] = attempt(() =>
          importText(filename, text.slice(0, start) + replacement + text.slice(start + length)),
        );

        expect(error === null || error instanceof PresetError).toBe(true);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});

describe('a LUT', () => {
  it('changes no channel by more than 1 if it is the identity', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 2, max: 17 }),
        fc.uint8Array({ minLength: 300, maxLength: 300 }),
        async (size, pixels) => {
          const image = { data: Buffer.from(pixels), width: 10, height: 10 };

          await applyStyle(image, importText('a.cube', buildIdentityCube(size)));

          expect(
            Math.max(...[...pixels].map((level, index) => Math.abs(level - image.data[index]))),
          ).toBeLessThanOrEqual(1);
        },
      ),
      { seed: 1, numRuns: 20 },
    );
  });

  it('scales its input by the domain', async () => {
    const style = importText('a.cube', 'LUT_1D_SIZE 2\nDOMAIN_MAX 1 2 4\n0 0 0\n1 1 1');

    expect(await styleColor(style, [200, 200, 200])).toEqual([200, 100, 50]);
  });
});

describe('a develop setting', () => {
  const [DARK, GRAY, LIGHT, BLUE] = [
    [50, 50, 50],
    [128, 128, 128],
    [205, 205, 205],
    [60, 95, 200],
  ];

  it.each([
    [{ Contrast2012: 50 }, DARK, [-1, -1, -1]],
    [{ Highlights2012: -50 }, LIGHT, [-1, -1, -1]],
    [{ Highlights2012: -50 }, DARK, [0, 0, 0]],
    [{ Shadows2012: 50 }, DARK, [1, 1, 1]],
    [{ Whites2012: 50 }, LIGHT, [1, 1, 1]],
    [{ Blacks2012: -50 }, DARK, [-1, -1, -1]],
    [{ Saturation: -50 }, BLUE, [1, 0, -1]],
    [{ Vibrance: 80 }, BLUE, [-1, 0, 1]],
    [{ SaturationAdjustmentBlue: -50 }, BLUE, [1, 0, -1]],
    [{ SaturationAdjustmentRed: -50 }, BLUE, [0, 0, 0]],
    [{ HueAdjustmentBlue: -50 }, BLUE, [0, 1, 0]],
    [{ LuminanceAdjustmentBlue: -50 }, BLUE, [-1, -1, -1]],
    [{ SplitToningShadowHue: 0, SplitToningShadowSaturation: 60 }, DARK, [1, -1, -1]],
    [{ ColorGradeMidtoneHue: 180, ColorGradeMidtoneSat: 60 }, GRAY, [-1, 1, 1]],
  ])('%j moves %j in the directions %j', async (settings, color, expectedDirections) => {
    const styledColor = await styleColor(importText('a.xmp', buildXmpPreset(settings)), color);

    const changes = styledColor.map((level, channel) => level - color[channel]);
    expect(changes.map((change) => (Math.abs(change) > 2 ? Math.sign(change) : 0))).toEqual(
      expectedDirections,
    );
  });

  it('doubles linear light for one stop of exposure', async () => {
    expect(
      await styleColor(importText('a.xmp', buildXmpPreset({ Exposure2012: '+1.00' })), GRAY),
    ).toEqual([176, 176, 176]);
  });

  it('leaves no colour in black and white', async () => {
    expect(
      await styleColor(importText('a.xmp', buildXmpPreset({ ConvertToGrayscale: 'True' })), BLUE),
    ).toEqual([95, 95, 95]);
  });

  it('passes through the points of a tone curve', async () => {
    expect(
      await styleColor(importText('a.xmp', buildXmpPreset({}, CURVE_ELEMENT)), [0, 0, 0]),
    ).toEqual([40, 40, 40]);
  });

  it.each([
    [{ Sharpness: 100 }, { changedColumn: 199, unchangedColumn: 195 }],
    [{ Clarity2012: 100 }, { changedColumn: 195, unchangedColumn: 100 }],
    [{ PostCropVignetteAmount: -60 }, { changedColumn: 0, unchangedColumn: 195 }],
  ])(
    '%j darkens only part of the dark side of an edge',
    async (settings, { changedColumn, unchangedColumn }) => {
      const data = Buffer.from(
        Array.from({ length: 1200 }, (_value, offset) => (offset < 600 ? 100 : 160)),
      );

      await applyStyle(
        { data, width: 400, height: 1 },
        importText('a.xmp', buildXmpPreset(settings)),
      );

      expect(data[3 * changedColumn]).toBeLessThan(97);
      expect(data[3 * unchangedColumn]).toBe(100);
    },
  );
});
