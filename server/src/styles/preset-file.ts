import path from 'node:path';
import { flow } from 'es-toolkit';
import { createColorTransform, createGradingTransform } from './color.js';
import { parseCube } from './cube.js';
import { readNumber, readSlider, type DevelopSettings } from './develop-settings.js';
import { parseLrtemplate } from './lrtemplate.js';
import { buildLut } from './lut.js';
import { PresetError } from './preset-error.js';
import { classifySettings } from './setting-support.js';
import { NO_EFFECTS, type SpatialEffects, type Style } from './style.js';
import { createExposureTransform, createToneTransform } from './tone.js';
import { parseXmp } from './xmp.js';

export interface ImportedPreset extends Style {
  /** The settings that the style leaves out, in the photographer's words. */
  ignoredSettings: string[];
}

const DEVELOP_LUT_SIZE = 33;
const MAX_DEVELOP_PRESET_BYTES = 2_000_000;

function readEffects(settings: DevelopSettings): SpatialEffects {
  return {
    clarity: readSlider(settings, 'Clarity2012', 'Clarity'),
    sharpening: Math.max(0, readNumber(settings, ['Sharpness'], 150) ?? 0) / 100,
    sharpeningRadiusPx: Math.max(0.5, readNumber(settings, ['SharpenRadius'], 3) ?? 1),
    vignette: readSlider(settings, 'PostCropVignetteAmount'),
    vignetteMidpoint:
      Math.max(0, readNumber(settings, ['PostCropVignetteMidpoint'], 100) ?? 50) / 100,
  };
}

function convertDevelopSettings(settings: DevelopSettings): ImportedPreset {
  const { renderedKeys, ignoredSettings } = classifySettings(settings);
  if (renderedKeys.length === 0) {
    throw new PresetError(
      'preset_no_effect',
      `No setting can be applied; ignored: [${ignoredSettings.join(', ')}]`,
    );
  }
  const transformColor = flow(
    createExposureTransform(settings),
    createToneTransform(settings),
    createColorTransform(settings),
    createGradingTransform(settings),
  );
  return {
    lut: buildLut(transformColor, DEVELOP_LUT_SIZE),
    effects: readEffects(settings),
    ignoredSettings,
  };
}

/** Converts a Lightroom preset or a LUT to a style, or throws `PresetError`. */
export function importPresetFile(filename: string, contents: Uint8Array): ImportedPreset {
  const extension = path.extname(filename).toLowerCase();
  const text = new TextDecoder().decode(contents);
  if (extension === '.cube')
    return { lut: parseCube(text), effects: NO_EFFECTS, ignoredSettings: [] };
  if (extension !== '.xmp' && extension !== '.lrtemplate') {
    throw new PresetError(
      'preset_unsupported_type',
      `Expected .xmp, .lrtemplate or .cube, received "${extension}"`,
    );
  }
  if (contents.length > MAX_DEVELOP_PRESET_BYTES) {
    throw new PresetError(
      'preset_too_large',
      `A ${extension} file has at most ${MAX_DEVELOP_PRESET_BYTES} bytes, received ${contents.length}`,
    );
  }
  return convertDevelopSettings(extension === '.xmp' ? parseXmp(text) : parseLrtemplate(text));
}
