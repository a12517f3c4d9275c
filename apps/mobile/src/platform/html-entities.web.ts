// On the web, `metro.config.js` gives markdown-it this in place of the `entities` package, whose
// table of names every browser already has.

/** markdown-it passes one `&name;` at a time, from a link's address. */
export function decodeHTML(entity: string): string {
  return new DOMParser().parseFromString(`<p>${entity}`, 'text/html').body.textContent;
}
