import { importPreset } from '../../src/features/presets/service.js';
import type { DevContext } from '../dev-context.js';
import { findOrCreateTestUser, TEST_ACCOUNTS } from '../test-accounts.js';
import { setSubscriptionStatus } from './sales.js';

const SAMPLE_PRESETS = {
  'Finish line mono': {
    ConvertToGrayscale: 'True',
    Contrast2012: 55,
    Clarity2012: 25,
    GrayMixerBlue: -40,
    PostCropVignetteAmount: -30,
    GrainAmount: 25,
  },
  'Golden hour': {
    IncrementalTemperature: 35,
    Shadows2012: 30,
    Vibrance: 20,
    SplitToningHighlightHue: 40,
    SplitToningHighlightSaturation: 35,
  },
};

/** Returns a Lightroom preset with `settings` as attributes and `elements` as its XML content. */
export function buildXmpPreset(settings: Record<string, string | number>, elements = ''): string {
  const attributes = Object.entries(settings).map(([key, value]) => `crs:${key}="${value}"`);
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/">
  <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description xmlns:crs="http://ns.adobe.com/camera-raw-settings/1.0/" ${attributes.join(' ')}>
      ${elements}
    </rdf:Description>
  </rdf:RDF>
</x:xmpmeta>`;
}

export async function seedPresets(context: DevContext): Promise<void> {
  const photographer = await findOrCreateTestUser(context, TEST_ACCOUNTS.photographer);
  await setSubscriptionStatus(context, photographer, 'active');
  for (const [name, settings] of Object.entries(SAMPLE_PRESETS)) {
    await importPreset(context, photographer, `${name}.xmp`, Buffer.from(buildXmpPreset(settings)));
  }
}
