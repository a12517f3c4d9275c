import { isImage } from '@lectern/core/rules/files';
import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { colors, radius } from '@/ui/theme';
import { fileIcon } from './labels';

/** A picture in small, or the icon of any other file. */
export function Thumbnail({
  mediaType,
  source,
}: {
  mediaType: string;
  source: ImageSource;
}): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <Icon name={fileIcon(mediaType)} size={22} />
      {isImage(mediaType) && (
        <Image source={source} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.inner,
    backgroundColor: colors.track,
  },
});
