/** Markup that is safe to print. Only `html` and `trustedHtml` make it. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

export type { Html };
type Part = Html | string | number | false | null | undefined | readonly Part[];

function render(part: Part): string {
  if (part instanceof Html) return part.toString();
  if (Array.isArray(part)) return part.map(render).join('');
  if (part === false || part === null || part === undefined) return '';
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template whose values stay text, in elements and in quoted attributes. Templates and lists of them nest. */
export function html(template: TemplateStringsArray, ...parts: Part[]): Html {
  return new Html(template.map((text, index) => text + render(parts[index])).join(''));
}

/** For markup that the app wrote itself, such as a style sheet. Never for anything that a user typed. */
export function trustedHtml(markup: string): Html {
  return new Html(markup);
}
