/** HTML that is safe to embed. Only the `markup` tag creates it. */
export type Markup = { readonly source: string };

type Content = Markup | string | number | null | false | undefined | readonly Content[];

function renderContent(content: Content): string {
  if (typeof content === 'string') {
    return content.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  if (typeof content === 'number') return String(Number(content.toFixed(2)));
  if (!content) return '';
  return 'source' in content ? content.source : content.map(renderContent).join('');
}

/** A template tag that escapes every interpolated string. Numbers are rounded to two decimals. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  const parts = literals.map((literal, index) => literal + renderContent(contents[index]));
  return { source: parts.join('') };
}
