import { escapeXml } from '@/formats/xml/xmlText';

/** HTML in which every text has been escaped. Only `markup` creates it. */
export interface Markup {
  readonly html: string;
}

/** `false` and `null` give nothing, for conditional parts. */
export type Content = Markup | string | number | false | null | Content[];

function toHtml(content: Content): string {
  if (content === null || content === false) return '';
  if (Array.isArray(content)) return content.map(toHtml).join('');
  return typeof content === 'object' ? content.html : escapeXml(String(content));
}

/** A template tag that escapes each interpolated string, so that users' text stays text. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return {
    html: literals.reduce(
      (html, literal, index) => html + toHtml(contents[index - 1] ?? null) + literal,
    ),
  };
}
