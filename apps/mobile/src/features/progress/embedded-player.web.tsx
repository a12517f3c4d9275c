import type { ReactNode } from 'react';

export function EmbeddedPlayer({ url, title }: { url: string; title: string }): ReactNode {
  return (
    <iframe
      src={url}
      title={title}
      allow="autoplay; encrypted-media; fullscreen; picture-in-picture"
      sandbox="allow-scripts allow-same-origin allow-popups allow-popups-to-escape-sandbox"
      // YouTube refuses to play for a page that does not say who embeds it.
      referrerPolicy="strict-origin"
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
