/** Phones have no tab to name; the web twin does the work. */
export function useDocumentTitle(_title: string): void {}
