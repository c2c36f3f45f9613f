import { DOMParser, onErrorStopParsing, type Document, type Element } from '@xmldom/xmldom';
import type { DevelopSettings } from './develop-settings.js';
import { PresetError } from './preset-error.js';

const RDF_NAMESPACE = 'http://www.w3.org/1999/02/22-rdf-syntax-ns#';
const CAMERA_RAW_NAMESPACE = 'http://ns.adobe.com/camera-raw-settings/1.0/';

function parseDocument(text: string): Document {
  try {
    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(text.trim(), 'text/xml');
  } catch {
    throw new PresetError('preset_malformed', 'The file is not well-formed XML');
  }
}

/** A list becomes its items joined by commas. A structure, such as a mask, only counts as set. */
function readElement(element: Element): string {
  if (element.getElementsByTagNameNS(RDF_NAMESPACE, 'Description').length > 0) return 'true';
  const items = [...element.getElementsByTagNameNS(RDF_NAMESPACE, 'li')];
  return (items.length > 0 ? items : [element]).map((node) => node.textContent?.trim()).join(',');
}

/** Reads settings written as attributes or as elements, but not those nested in a profile or mask. */
export function parseXmp(text: string): DevelopSettings {
  const descriptions = [
    ...parseDocument(text).getElementsByTagNameNS(RDF_NAMESPACE, 'Description'),
  ].filter((description) => description.parentNode?.localName === 'RDF');
  const settings: DevelopSettings = new Map();
  for (const { attributes, children } of descriptions) {
    for (const attribute of attributes) {
      if (attribute.namespaceURI === CAMERA_RAW_NAMESPACE)
        settings.set(attribute.localName!, attribute.value.trim());
    }
    for (const child of children) {
      if (child.namespaceURI === CAMERA_RAW_NAMESPACE)
        settings.set(child.localName!, readElement(child));
    }
  }
  if (settings.size === 0)
    throw new PresetError('preset_not_develop', 'The XMP file has no Camera Raw settings');
  return settings;
}
