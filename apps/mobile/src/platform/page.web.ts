/** Has the browser ask before the tab is closed or reloaded. Gives the function that ends this. */
export function askBeforeClosing(isNeeded: () => boolean = () => true): () => void {
  function ask(event: Event): void {
    if (isNeeded()) event.preventDefault();
  }
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

export function onPageHide(listener: () => void): () => void {
  window.addEventListener('pagehide', listener);
  return () => window.removeEventListener('pagehide', listener);
}

/** What the build or the server has written into the page. */
export function pageSetting(name: string): string | undefined {
  return document.querySelector<HTMLMetaElement>(`meta[name="${name}"]`)?.content;
}

/** Loads the app afresh, at this address unless given another. */
export function loadPage(address?: string): void {
  if (address) location.assign(address);
  else location.reload();
}

/** Hands an address to the browser's downloads. */
export function downloadAs(address: string, filename: string): void {
  const link = document.createElement('a');
  link.href = address;
  link.download = filename;
  link.click();
}
