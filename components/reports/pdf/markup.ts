/** Markup that needs no escaping. Only `html` should create it from variable text. */
export interface Markup {
  source: string;
}

type Content = Markup | string | number | undefined | Content[];

function renderContent(content: Content): string {
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (typeof content === 'object') return content.source;
  return String(content ?? '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so that a user's text cannot become markup. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: literals.map((literal, index) => literal + renderContent(contents[index])).join('') };
}
