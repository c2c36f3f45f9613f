import { Buffer } from 'node:buffer';

/** Returns an .lrtemplate file in the form that Playwright's file chooser takes. */
export function buildTemplateFile(name, type = 'Develop') {
  const text = `s = { type = "${type}", value = { settings = { Vibrance = 30, GrainAmount = 20 } } }`;
  return {
    name: `${name}.lrtemplate`,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  };
}
