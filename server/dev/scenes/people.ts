export type HairStyle = 'short' | 'ponytail' | 'bun' | 'curls' | 'cap';

export interface Kit {
  /** A jacket covers the bib. */
  top: 'singlet' | 'shirt' | 'jacket';
  pattern: 'chevron' | 'band' | 'panels';
  topColor: string;
  accentColor: string;
  shortsColor: string;
  shoeColor: string;
}

export interface Person {
  /**
   * One digit for each of the face's `PROPORTION_RANGES`, from 0 (minimum) to 9 (maximum). The
   * values in `PEOPLE` keep the faces far enough apart for the face model.
   */
  faceShape: string;
  /** Replaces the drawn eyes, nose and mouth. */
  faceMarkup?: string;
  build: 'slim' | 'broad';
  skinColor: string;
  eyeColor: string;
  hairColor: string;
  hairStyle: HairStyle;
  hasBeard?: boolean;
  eyewear?: 'sunglasses' | 'glasses';
  kit: Kit;
}

/** The drawn people, each named after the colour of their top. */
export const PEOPLE = {
  coral: {
    faceShape: '1169504433619639559804',
    build: 'slim',
    skinColor: '#e3a57c',
    eyeColor: '#4d6b3c',
    hairColor: '#5a2c1a',
    hairStyle: 'ponytail',
    kit: {
      top: 'singlet',
      pattern: 'panels',
      topColor: '#ff5a4d',
      accentColor: '#fff1dc',
      shortsColor: '#1d2a55',
      shoeColor: '#2fe0b0',
    },
  },
  yellow: {
    faceShape: '9600199302979512960080',
    build: 'broad',
    skinColor: '#7d4a30',
    eyeColor: '#2e1a10',
    hairColor: '#1a1214',
    hairStyle: 'short',
    hasBeard: true,
    kit: {
      top: 'singlet',
      pattern: 'band',
      topColor: '#ffc933',
      accentColor: '#12805c',
      shortsColor: '#20222e',
      shoeColor: '#ff5d8f',
    },
  },
  blue: {
    faceShape: '5190291380978500952290',
    build: 'broad',
    skinColor: '#f2c2a2',
    eyeColor: '#4a7aa8',
    hairColor: '#b0602a',
    hairStyle: 'cap',
    hasBeard: true,
    kit: {
      top: 'shirt',
      pattern: 'chevron',
      topColor: '#2f74e8',
      accentColor: '#f5f7ff',
      shortsColor: '#1b2140',
      shoeColor: '#ff8a2b',
    },
  },
  violet: {
    faceShape: '5009290904094899268005',
    build: 'slim',
    skinColor: '#9a5e3c',
    eyeColor: '#2e1a10',
    hairColor: '#20141a',
    hairStyle: 'curls',
    kit: {
      top: 'singlet',
      pattern: 'chevron',
      topColor: '#8a5cf0',
      accentColor: '#ffd24a',
      shortsColor: '#2a1d4d',
      shoeColor: '#f4f4f8',
    },
  },
  green: {
    faceShape: '0091109148094499594080',
    build: 'slim',
    skinColor: '#f0c8a0',
    eyeColor: '#33201a',
    hairColor: '#1c1a24',
    hairStyle: 'bun',
    kit: {
      top: 'shirt',
      pattern: 'panels',
      topColor: '#12b583',
      accentColor: '#e6fff4',
      shortsColor: '#14343c',
      shoeColor: '#ffd83d',
    },
  },
  white: {
    faceShape: '3499720749929400090095',
    build: 'broad',
    skinColor: '#c98a5e',
    eyeColor: '#33201a',
    hairColor: '#2b1c18',
    hairStyle: 'cap',
    eyewear: 'sunglasses',
    kit: {
      top: 'singlet',
      pattern: 'band',
      topColor: '#e4ecf4',
      accentColor: '#e8384f',
      shortsColor: '#c92a44',
      shoeColor: '#38bdf8',
    },
  },
  teal: {
    faceShape: '4820208203994504994006',
    build: 'broad',
    skinColor: '#d9a184',
    eyeColor: '#5b6f7c',
    hairColor: '#d4d2d2',
    hairStyle: 'short',
    hasBeard: true,
    eyewear: 'glasses',
    kit: {
      top: 'shirt',
      pattern: 'band',
      topColor: '#127c8c',
      accentColor: '#ffb347',
      shortsColor: '#20222e',
      shoeColor: '#f4f4f8',
    },
  },
} satisfies Record<string, Person>;
