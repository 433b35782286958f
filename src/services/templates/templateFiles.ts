import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { z } from 'zod';

import { AppError } from '@/domain/errors/AppError';
import { parseOptionsText } from '@/domain/forms/fieldSettings';
import { templateContentSchema } from '@/domain/forms/templateSchema';
import type { FormTemplate, TemplateContent } from '@/domain/forms/types';
import { isFilledCell } from '@/formats/csv/csvTable';
import { writeText } from '@/formats/shared/bytes';
import { getExtension, toSafeBaseName } from '@/formats/shared/fileNames';
import { pickFileContent } from '@/services/files/pickedFiles';
import type { ServiceContext } from '@/services/ServiceContext';
import { createTemporaryPath } from '@/storage/paths';

import { addTemplateCopy } from './templateLibrary';

const FILE_HEADER = { format: 'jalon-form', version: 1 } as const;

const MAX_FILE_SIZE_MB = 5;

const templateFileSchema = templateContentSchema.extend({
  format: z.literal(FILE_HEADER.format),
  version: z.literal(FILE_HEADER.version),
});

/** Returns `null` when the user cancels. */
async function pickTextFile(
  context: ServiceContext,
): Promise<{ fileName: string; text: string } | null> {
  const file = await pickFileContent(context, MAX_FILE_SIZE_MB);
  return file && { fileName: file.name, text: ensureString(file.bytes) };
}

export async function shareTemplate(
  { platform }: ServiceContext,
  { name, geometryType, fields }: TemplateContent,
): Promise<void> {
  const path = `${createTemporaryPath()}/${toSafeBaseName(name)}.jalon-form.json`;
  const text = JSON.stringify({ ...FILE_HEADER, name, geometryType, fields }, null, 2);
  await platform.files.writeFile(path, (sink) => writeText(sink, text));
  await platform.fileDialogs.shareFile(path, 'application/json');
}

function parseTemplateFile(fileName: string, text: string): TemplateContent {
  try {
    const { name, geometryType, fields } = templateFileSchema.parse(JSON.parse(text));
    return { name, geometryType, fields };
  } catch (error) {
    throw new AppError(
      'templates.errors.notAForm',
      `fileName=${fileName} is not a template file`,
      { fileName },
      error,
    );
  }
}

/** Returns `null` when the user cancels. */
export async function openTemplateFile(context: ServiceContext): Promise<FormTemplate | null> {
  const file = await pickTextFile(context);
  return file && addTemplateCopy(context, parseTemplateFile(file.fileName, file.text));
}

/** Returns one line for each row of a CSV file. */
function joinCsvCells(text: string): string {
  const rowsText = text.replace(/\r\n?/g, '\n').replace(/^sep=.\n/i, '');
  const { data: rows, meta } = Papa.parse<string[]>(rowsText, {
    // A comma is only the fallback, because it is common inside the options.
    delimitersToGuess: [';', '\t'],
    newline: '\n',
    skipEmptyLines: 'greedy',
  });
  // A French spreadsheet saves a single column without quoting `1,5` or `Chêne, vert`.
  const hasTextCommas = /\d,\d|, /.test(rowsText.replace(/"[^"]*"/g, ''));
  const joiner = meta.delimiter === ',' && hasTextCommas ? ',' : ' – ';
  return rows.map((cells) => cells.filter(isFilledCell).join(joiner)).join('\n');
}

/** Reads one option from each line of a text file, or from each row of a CSV file. */
export async function pickOptionsFile(context: ServiceContext): Promise<string[]> {
  const file = await pickTextFile(context);
  if (!file) {
    return [];
  }
  const { fileName, text } = file;
  if (text.includes('\u0000') || text.trim() === '') {
    throw new AppError('templates.errors.notAList', `fileName=${fileName} is binary or empty`, {
      fileName,
    });
  }
  return parseOptionsText(getExtension(fileName) === 'csv' ? joinCsvCells(text) : text);
}
