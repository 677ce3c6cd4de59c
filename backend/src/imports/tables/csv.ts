import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import type { ImportChoices } from '@sales-dashboard/contract/routes/imports';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { badFile } from '../stops';
import type { Cell, Chunk, Row, TableFile } from './table';

export const MAX_ROW_LENGTH = 100_000;
const ENCODING_SAMPLE_BYTES = 256 * 1024;
const CHUNK_BYTES = 16 * 1024;
const DELIMITERS = { comma: ',', semicolon: ';', tab: '\t', pipe: '|' };

function linesIn(cells: readonly string[]): number {
  let lines = 1;
  for (const cell of cells) if (cell.includes('\n')) lines += cell.split('\n').length - 1;
  return lines;
}

function lengthOf(cells: readonly Cell[]): number {
  return cells.reduce<number>((length, cell) => length + String(cell).length + 1, 0);
}

function tooLong(line: number): Error {
  return badFile(
    `Line ${line} is over ${MAX_ROW_LENGTH} characters long, or has a quote that is never closed.`,
  );
}

function readChunks(path: string, size: number, encoding: string, delimiter: string | undefined): Readable {
  const bytes = createReadStream(path, { highWaterMark: CHUNK_BYTES });
  const text = iconv.decodeStream(encoding);
  const chunks = new Readable({ objectMode: true, highWaterMark: 1, read: () => text.resume() });
  chunks.once('close', () => bytes.destroy());
  pipeline(bytes, text, (error) => error && chunks.destroy(error));

  let line = 1;
  let received = 0;
  text.on('data', (piece: string) => (received += piece.length));
  Papa.parse<string[]>(text, {
    delimiter,
    delimitersToGuess: Object.values(DELIMITERS),
    chunk({ data, errors, meta }) {
      const rows = data.map((cells): Row => {
        const row = { line, cells };
        if (lengthOf(cells) > MAX_ROW_LENGTH) throw tooLong(line);
        line += linesIn(cells);
        return row;
      });
      if (received - meta.cursor > MAX_ROW_LENGTH) throw tooLong(line);
      // A stray quote would swallow the rows after it.
      const misquoted = errors.find(({ type }) => type === 'Quotes');
      const row = rows[misquoted?.row ?? -1];
      if (row) throw badFile(`Line ${row.line} has a quote that is misplaced or never closed.`);
      if (!chunks.push({ rows, progress: bytes.bytesRead / size } satisfies Chunk)) text.pause();
    },
    complete: () => chunks.push(null),
    error: (error) => chunks.destroy(error),
  });
  return chunks;
}

export async function openCsv(path: string, size: number, choices: ImportChoices): Promise<TableFile> {
  const named = choices.encoding ?? (await chardet.detectFile(path, { sampleSize: ENCODING_SAMPLE_BYTES }));
  // "ASCII" says only that the sample had no other bytes.
  const encoding = named === 'ASCII' ? 'utf-8' : named;
  if (!encoding || !iconv.encodingExists(encoding)) {
    throw badFile(
      `Text in the encoding "${encoding}" cannot be read. Save the file as UTF-8 CSV or as xlsx.`,
    );
  }
  const delimiter = choices.delimiter && DELIMITERS[choices.delimiter];
  return { tables: [{ read: () => readChunks(path, size, encoding, delimiter) }], close() {} };
}
