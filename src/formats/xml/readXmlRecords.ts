import { SaxesParser } from 'saxes';

import { createDamagedFileError, createNestingError } from '@/formats/errors';
import { MAX_NESTING_DEPTH } from '@/formats/limits';
import { visitTextChunks } from '@/formats/shared/textChunks';
import type { ReadRequest } from '@/formats/types';

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
  parent: XmlElement | undefined;
}

export function listChildren(element: XmlElement, name: string): XmlElement[] {
  return element.children.filter((child) => child.name === name);
}

export function getChildText(element: XmlElement, name: string): string {
  return element.children.find((child) => child.name === name)?.text.trim() ?? '';
}

/** Returns the outermost descendants that have one of `names`, in document order. */
export function listDescendants(element: XmlElement, ...names: string[]): XmlElement[] {
  const descendants: XmlElement[] = [];
  function visitChildren({ children }: XmlElement): void {
    for (const child of children) {
      if (names.includes(child.name)) descendants.push(child);
      else visitChildren(child);
    }
  }
  visitChildren(element);
  return descendants;
}

/**
 * Streams the elements named in `recordNames`, in batches that may be empty. A record links to its
 * ancestors but is not among their children, so the document never builds up in memory.
 */
export function readXmlRecords(
  { files, path }: ReadRequest,
  { rootNames, recordNames }: { rootNames: string[]; recordNames: string[] },
  visitBatch: (records: XmlElement[], fraction: number) => Promise<void>,
): Promise<void> {
  const parser = new SaxesParser();
  const openElements: XmlElement[] = [];
  const records: XmlElement[] = [];

  function appendText(text: string): void {
    const element = openElements.at(-1);
    if (element && text.trim() !== '') element.text += text;
  }

  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    const parent = openElements.at(-1);
    if (!parent && !rootNames.includes(name))
      throw createDamagedFileError(path, `root name=${name}`);
    if (openElements.length >= MAX_NESTING_DEPTH) throw createNestingError(path);
    // The unescaped HTML of a KML description adds its text to that description.
    if (parent?.name === 'description') openElements.push(parent);
    else openElements.push({ name, attributes: tag.attributes, text: '', children: [], parent });
  });
  parser.on('closetag', () => {
    const element = openElements.pop();
    if (element === openElements.at(-1)) return;
    if (element && recordNames.includes(element.name)) records.push(element);
    else element?.parent?.children.push(element);
  });
  parser.on('error', (error) => {
    throw createDamagedFileError(path, error.message, error);
  });

  return files.readFile(path, (source) =>
    visitTextChunks(source, (text, fraction) => {
      parser.write(parser.position === 0 ? text.trimStart() : text);
      if (fraction === 1) parser.close();
      return visitBatch(records.splice(0), fraction);
    }),
  );
}
