import { playbackOf } from '@lectern/core/rules/video-links';
import { useIsFocused } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '@/platform/actions';
import { useIsOnline } from '@/platform/network';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { EmbeddedPlayer } from './embedded-player';
import { OutsideCard } from './outside-card';
import { TrackedVideo } from './tracked-video';
import { VideoFrame } from './video-frame';
import type { Viewing } from './viewing';

/** A link. Its site hears nothing of the viewer until they tap. */
export function LinkedContent({ viewing, url }: { viewing: Viewing; url: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [tappedUrl, setTappedUrl] = useState<string>();
  const browser = useAction(() => openBrowserAsync(url), { refresh: false });
  const { kind, site, url: playerUrl } = playbackOf(url);
  const isLoaded = tappedUrl === url;

  function openInBrowser(): void {
    void browser.run();
    viewing.onOpen();
  }

  function load(): void {
    setTappedUrl(url);
    viewing.onOpen();
  }

  if (kind === 'browser') {
    return (
      <OutsideCard icon="link-outline" title={site} detail={url}>
        <Button
          icon="open-outline"
          label={t('progress.viewer.openLink')}
          disabled={!isOnline}
          onPress={openInBrowser}
        />
      </OutsideCard>
    );
  }
  if (kind === 'file' && isLoaded) {
    return <TrackedVideo viewing={viewing} sourceId={url} source={url} autoPlay />;
  }
  return (
    <Stack>
      <VideoFrame label={viewing.title}>
        {isLoaded && isFocused ? (
          <EmbeddedPlayer url={playerUrl} title={viewing.title} />
        ) : (
          <Touchable
            aria-label={t('progress.viewer.playFrom', { site })}
            disabled={!isOnline}
            onPress={load}
            style={styles.poster}
          >
            <Icon name="play-circle" size={72} color={colors.onInverse} />
            <Text variant="detail" align="center" style={styles.posterText}>
              {isOnline
                ? t('progress.viewer.loadsFrom', { site })
                : t('progress.viewer.needsConnection')}
            </Text>
          </Touchable>
        )}
      </VideoFrame>
      {/* A video's owner can forbid embedding it. */}
      {kind === 'embed' && (
        <Button
          variant="link"
          icon="open-outline"
          label={t('progress.viewer.openOn', { site })}
          disabled={!isOnline}
          onPress={openInBrowser}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  poster: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  posterText: { color: colors.onInverse },
});
