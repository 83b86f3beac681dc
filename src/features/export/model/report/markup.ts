/** HTML that is safe to insert as it is. */
export type Markup = { html: string };

type Interpolation = string | number | false | Markup | Markup[];

function toHtml(value: Interpolation): string {
  if (value === false) return '';
  if (Array.isArray(value)) return value.map(toHtml).join('');
  if (typeof value === 'object') return value.html;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so users' text cannot become HTML. */
export function buildMarkup(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { html: String.raw({ raw: strings }, ...values.map(toHtml)) };
}
