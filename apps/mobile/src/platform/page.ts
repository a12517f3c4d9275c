// What only a browser's page has. A phone has no tab to close and nothing to reload.

export function askBeforeClosing(_isNeeded?: () => boolean): () => void {
  return () => undefined;
}

export function onPageHide(_listener: () => void): () => void {
  return () => undefined;
}

export function pageSetting(_name: string): string | undefined {
  return undefined;
}

export function loadPage(_address?: string): void {}

export function downloadAs(_address: string, _filename: string): void {}
