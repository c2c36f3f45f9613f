export type UnsupportedFormat = 'RAW' | 'HEIF';

/** The JPEG of a pair can reach the card this long after its RAW file. */
const PAIR_TIMEOUT_MS = 3000;

/** Uses the extension, since vendors' format codes collide. Null for directories and movies. */
export function getStillFormat(filename: string): 'JPEG' | UnsupportedFormat | null {
  if (/\.jpe?g$/i.test(filename)) return 'JPEG';
  if (/\.(hif|heic|heif)$/i.test(filename)) return 'HEIF';
  return /\.(arw|cr[23w]|dng|n(ef|rw)|orf|pef|raf|rw2)$/i.test(filename) ? 'RAW' : null;
}

/** Detects that new shots arrive without a JPEG. */
export class FormatMonitor {
  private readonly jpegStems = new Set<string>();
  private unpairedShot: { format: UnsupportedFormat; sinceMs: number } | null = null;

  recordFile(filename: string): void {
    const format = getStillFormat(filename);
    const stem = filename.slice(0, filename.lastIndexOf('.'));
    if (format === 'JPEG') {
      this.jpegStems.add(stem);
      this.unpairedShot = null;
    } else if (format && !this.jpegStems.has(stem)) {
      this.unpairedShot = { format, sinceMs: this.unpairedShot?.sinceMs ?? Date.now() };
    }
  }

  getUnsupportedFormat(): UnsupportedFormat | null {
    const shot = this.unpairedShot;
    return shot && Date.now() - shot.sinceMs >= PAIR_TIMEOUT_MS ? shot.format : null;
  }
}
