import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';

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
export const PADDING = { x: 4, y: 3 };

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

  /** The width of the slot that holds this text on one line. */
  widthFor(text: string, face: Face): number {
    return Math.ceil(this.withFace(face).widthOfString(text)) + 2 * PADDING.x;
  }

  heightFor(text: string, face: Face, { width }: Slot): number {
    const document = this.withFace(face);
    const height =
      this.widthFor(text, face) <= width
        ? document.currentLineHeight(true)
        : document.heightOfString(text, { width: width - 2 * PADDING.x });
    return height + 2 * PADDING.y;
  }

  write(text: string, face: Face, { left, width, alignRight }: Slot, top: number): void {
    if (text === '') return;
    const spare = width - this.widthFor(text, face);
    const [x, y] = [left + PADDING.x, top + PADDING.y];
    if (spare >= 0) {
      const exact = alignRight ? width - 2 * PADDING.x - this.document.widthOfString(text) : 0;
      this.document.text(text, x + exact, y, { lineBreak: false });
    } else {
      const align = alignRight ? 'right' : 'left';
      this.document.text(text, x, y, { width: width - 2 * PADDING.x, height: Infinity, align });
    }
  }

  shade(colour: string, { left, width }: Slot, top: number, height: number): void {
    this.document.rect(left, top, width, height).fill(colour);
    this.face = undefined;
  }
}
