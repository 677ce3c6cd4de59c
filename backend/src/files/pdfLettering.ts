/** The parts of PDFKit's embedded font that its types leave out. Sizes are thousandths of the font's. */
export interface EmbeddedFont {
  id: string;
  ascender: number;
  layoutCache: object;
  ref(): PDFKit.PDFKitReference;
  encode(text: string): [codes: string[], positions: { xAdvance: number }[]];
}

/** Marks, controls, and scripts whose letters join or run right to left. */
const NEEDS_SHAPING = /[\p{M}\p{C}]|[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}]/u;

export function needsShaping(text: string): boolean {
  return NEEDS_SHAPING.test(text);
}

interface Glyph {
  code: string;
  width: number;
}

/** Sets text letter by letter, with no kerning or ligatures. PDFKit's shaping takes ten times as long. */
export class Lettering {
  private readonly glyphs = new Map<string, Glyph>();

  constructor(
    private readonly font: EmbeddedFont,
    private readonly size: number,
  ) {}

  private glyphOf(character: string): Glyph {
    let glyph = this.glyphs.get(character);
    if (!glyph) {
      const [codes, positions] = this.font.encode(character);
      glyph = { code: codes.join(''), width: positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0) };
      this.glyphs.set(character, glyph);
    }
    return glyph;
  }

  widthOf(text: string): number {
    let width = 0;
    for (const character of text) width += this.glyphOf(character).width;
    return (width * this.size) / 1000;
  }

  /** Draws one line in the document's present colour. */
  draw(document: PDFKit.PDFDocument, text: string, left: number, top: number): void {
    const { font, size } = this;
    let codes = '';
    for (const character of text) codes += this.glyphOf(character).code;
    const baseline = top + (font.ascender * size) / 1000;
    document.page.fonts[font.id] ??= font.ref();
    // PDFKit turns each page upside down, so that heights count from its top. The -1 turns the text back.
    const place = `1 0 0 -1 ${left.toFixed(2)} ${baseline.toFixed(2)} Tm`;
    document.page.write(Buffer.from(`BT /${font.id} ${size} Tf ${place} <${codes}> Tj ET\n`));
  }
}
