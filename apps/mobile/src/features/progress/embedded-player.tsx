import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import { serverUrl } from '@/platform/api/server';

/** Another site's player. */
export function EmbeddedPlayer({ url, title }: { url: string; title: string }): ReactNode {
  function keepInFrame(request: WebViewNavigation & { isTopFrame?: boolean }): boolean {
    const staysOnSite = request.url.startsWith(`${new URL(url).origin}/`);
    if (staysOnSite || request.isTopFrame === false) return true;
    if (request.url.startsWith('https://')) void openBrowserAsync(request.url);
    return false;
  }

  return (
    <WebView
      aria-label={title}
      // YouTube refuses to play for a page that does not say who embeds it.
      source={{ uri: url, headers: { Referer: `${serverUrl}/` } }}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      onShouldStartLoadWithRequest={keepInFrame}
    />
  );
}
