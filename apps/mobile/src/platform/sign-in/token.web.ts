// The browser keeps the token, in a cookie that scripts cannot read and that all tabs share.

export function loadToken(): Promise<string | undefined> {
  return Promise.resolve(undefined);
}

export function saveToken(_token: string | undefined): Promise<void> {
  return Promise.resolve();
}

export function watchOtherTabs(storageKey: string, onChange: () => void): void {
  window.addEventListener('storage', (event) => {
    if (event.key === storageKey) onChange();
  });
}
