import { z } from 'zod';
import { FILE_FORMATS } from './files';

export const fileFormat = z.enum(FILE_FORMATS, 'Use pdf or xlsx');

function isLocale(tag: string): boolean {
  try {
    return Intl.getCanonicalLocales(tag).length === 1;
  } catch {
    return false;
  }
}

const NOT_A_LOCALE = 'Give a language tag, such as "en-GB"';

export const localeTag = z
  .string(NOT_A_LOCALE)
  .max(100, NOT_A_LOCALE)
  .refine(isLocale, NOT_A_LOCALE)
  .optional()
  .describe('How a PDF writes numbers. English if left out');
