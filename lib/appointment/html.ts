/** Builds HTML in which an interpolated string can only be text. */

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export interface Markup {
  readonly source: string;
}

/** `false` renders nothing, for conditional content. */
export type HtmlValue = string | number | false | Markup | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** Escapes every value that is not `Markup`. Prettier formats only a template tag named `html`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return { source: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}
