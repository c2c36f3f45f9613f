import { chunk, sum } from 'es-toolkit';
import {
  buildColorMatrix,
  CAMERA_STYLES,
  convertLevel,
  HIGHLIGHT_LEVEL,
  SHADOW_LEVEL,
} from './styles';

function applyMatrix(matrix, color) {
  return chunk(matrix, 5)
    .slice(0, 3)
    .map((row) => sum(color.map((value, channel) => value * row[channel])) + row[4]);
}

function matchColor(color) {
  return color.map((value) => expect.closeTo(value, 6));
}

describe.each(['sRGB', 'linearRGB'])('in %s', (colorSpace) => {
  const convertColor = (levels) => levels.map((level) => convertLevel(level, colorSpace));

  it.each(CAMERA_STYLES)('$name changes nothing at zero intensity', (style) => {
    const color = [0.8, 0.3, 0.1];

    expect(applyMatrix(buildColorMatrix(style, 0, colorSpace), color)).toEqual(matchColor(color));
  });

  it.each(CAMERA_STYLES)('$name gives greys its shadow and highlight colours', (style) => {
    const matrix = buildColorMatrix(style, 1, colorSpace);
    const styleGray = (level) => applyMatrix(matrix, convertColor([level, level, level]));

    expect(styleGray(SHADOW_LEVEL)).toEqual(matchColor(convertColor(style.shadow)));
    expect(styleGray(HIGHLIGHT_LEVEL)).toEqual(matchColor(convertColor(style.highlight)));
  });
});
