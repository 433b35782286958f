import kebabCase from 'lodash/kebabCase';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { FileStore } from '@/platform/files';
import type { Printer } from '@/platform/printer';

import { createFakePrinter } from './createFakePrinter';

const FONT_PACKAGES_DIRECTORY = join(__dirname, '../../node_modules/@expo-google-fonts');

export function createNodePrinter(files: FileStore): Printer {
  return createFakePrinter(files, (name) => {
    const [family, weight] = name.split('_');
    return readFile(`${FONT_PACKAGES_DIRECTORY}/${kebabCase(family)}/${weight}/${name}.ttf`);
  });
}
