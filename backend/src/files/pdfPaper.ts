import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';
import { Lettering, needsShaping, type EmbeddedFont } from './pdfLettering';

const { resolve } = createRequire(import.meta.url);
const FONTS = {
  plain: resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
  bold: resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'),
};

const INK = { text: '#111513', muted: '#646C68', accent: '#1C4030' };
export const BAND_COLOURS = { header: '#D6E5DB', stripe: '#F6F7F5' };

const FACES = {
  title: { font: FONTS.bold, size: 18, colour: INK.accent },
  body: { font: FONTS.plain, size: 9, colour: INK.text },
  strong: { font: FONTS.bold, size: 9, colour: INK.text },
  muted: { font: FONTS.plain, size: 9, colour: INK.muted },
};
export type Face = keyof typeof FACES;

export const A4 = { short: 595.28, long: 841.89 };
export const MARGIN = 40;
const PADDING = { x: 4, y: 3 };
const REMEMBERED_CHARACTERS = 50_000;

/** A part of PDFKit that its types leave out. */
interface LoadedFonts {
  _font: EmbeddedFont;
  _fontFamilies: Record<string, EmbeddedFont>;
}

/** A cell's place across the page, padding included. */
export interface Slot {
  left: number;
  width: number;
  alignRight?: boolean;
}

/** Measures and draws text in the embedded font. It never starts a page by itself. */
export class Paper {
  readonly document: PDFKit.PDFDocument;
  private face: Face | undefined;
  private readonly letterings: Partial<Record<Face, Lettering>> = {};
  private shapedCharacters = 0;

  constructor(title: string) {
    this.document = new PDFDocument({ autoFirstPage: false, font: FONTS.plain, info: { Title: title } });
  }

  addPage(size: [width: number, height: number]): void {
    this.document.addPage({ size, margin: 0 });
    this.face = undefined;
  }

  private withFace(face: Face): PDFKit.PDFDocument {
    if (face !== this.face) {
      const { font, size, colour } = FACES[face];
      this.document.font(font, size);
      if (this.document.page) this.document.fillColor(colour);
      this.face = face;
    }
    return this.document;
  }

  /** PDFKit remembers the shape of every word, which for a column of ids would take gigabytes. */
  private shaping(text: string, face: Face): PDFKit.PDFDocument {
    this.shapedCharacters += text.length;
    if (this.shapedCharacters > REMEMBERED_CHARACTERS) {
      const { _fontFamilies: fonts } = this.document as unknown as LoadedFonts;
      for (const font of Object.values(fonts)) font.layoutCache = Object.create(null);
      this.shapedCharacters = 0;
    }
    return this.withFace(face);
  }

  private lettering(face: Face): Lettering {
    return (this.letterings[face] ??= new Lettering(
      (this.withFace(face) as unknown as LoadedFonts)._font,
      FACES[face].size,
    ));
  }

  /** The width of the slot that holds this text on one line. */
  widthFor(text: string, face: Face): number {
    return Math.ceil(this.lettering(face).widthOf(text)) + 2 * PADDING.x;
  }

  heightFor(text: string, face: Face, { width }: Slot): number {
    const height =
      this.widthFor(text, face) <= width
        ? this.withFace(face).currentLineHeight(true)
        : this.shaping(text, face).heightOfString(text, { width: width - 2 * PADDING.x });
    return height + 2 * PADDING.y;
  }

  write(text: string, face: Face, { left, width, alignRight }: Slot, top: number): void {
    if (text === '') return;
    const [x, y, room] = [left + PADDING.x, top + PADDING.y, width - 2 * PADDING.x];
    const startOf = (textWidth: number): number => (alignRight ? x + room - textWidth : x);
    if (this.widthFor(text, face) > width) {
      const align = alignRight ? 'right' : 'left';
      this.shaping(text, face).text(text, x, y, { width: room, height: Infinity, align });
    } else if (needsShaping(text)) {
      const document = this.shaping(text, face);
      document.text(text, startOf(document.widthOfString(text)), y, { lineBreak: false });
    } else {
      const lettering = this.lettering(face);
      lettering.draw(this.withFace(face), text, startOf(lettering.widthOf(text)), y);
    }
  }

  shade(colour: string, { left, width }: Slot, top: number, height: number): void {
    this.document.rect(left, top, width, height).fill(colour);
    this.face = undefined;
  }
}
