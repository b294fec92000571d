import { createRequire } from 'node:module';
import { mapValues } from 'es-toolkit';
import { type Font, openSync } from 'fontkit';

const require = createRequire(import.meta.url);

// pdfkit's built-in fonts cover Western Europe only. These add the rest of Latin, Greek, Cyrillic
// and emoji. Every document shares them, since parsing their tables takes longer than a page.
const FONTS = mapValues(
  {
    regular:
      require.resolve('@expo-google-fonts/source-sans-3/400Regular/SourceSans3_400Regular.ttf'),
    semibold:
      require.resolve('@expo-google-fonts/source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf'),
    title: require.resolve('@expo-google-fonts/bitter/600SemiBold/Bitter_600SemiBold.ttf'),
    emoji: require.resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
  },
  (path) => openSync(path) as Font,
);

export type FontName = keyof typeof FONTS;

const FALLBACK_FONTS: Record<FontName, FontName[]> = {
  regular: ['emoji'],
  semibold: ['emoji'],
  title: ['semibold', 'emoji'],
  emoji: [],
};

const CODE_POINTS = mapValues(FONTS, (font) => new Set(font.characterSet));

const graphemeSegmenter = new Intl.Segmenter();

export function registerFonts(document: PDFKit.PDFDocument): void {
  for (const [name, font] of Object.entries(FONTS)) {
    // @ts-expect-error pdfkit accepts a fontkit font, which @types/pdfkit does not declare.
    document.registerFont(name, font);
  }
}

export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

function hasGlyphs(font: FontName, text: string): boolean {
  return [...text].every((character) => CODE_POINTS[font].has(character.codePointAt(0) ?? 0));
}

/** pdfkit has no font fallback. A character that no font has is drawn as an empty box. */
export function splitFontRuns(
  text: string,
  mainFont: FontName,
): { font: FontName; text: string }[] {
  if (hasGlyphs(mainFont, text)) return [{ font: mainFont, text }];

  const candidates = [mainFont, ...FALLBACK_FONTS[mainFont]];
  const runs: { font: FontName; text: string }[] = [];
  for (const grapheme of splitGraphemes(text)) {
    const font = candidates.find((candidate) => hasGlyphs(candidate, grapheme)) ?? mainFont;
    const lastRun = runs.at(-1);
    if (lastRun?.font === font) lastRun.text += grapheme;
    else runs.push({ font, text: grapheme });
  }
  return runs;
}
