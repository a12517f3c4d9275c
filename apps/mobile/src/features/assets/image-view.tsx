import { assetUrl } from '@lectern/core/contract/assets';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { assetSource } from '@/platform/api';
import { useKept } from './kept-files';
import { ViewerFrame, type FileViewProps, type Look } from './viewer-frame';

export function ImageView(props: FileViewProps): ReactNode {
  return (
    <ViewerFrame asset={props.asset}>{(look) => <Picture {...props} {...look} />}</ViewerFrame>
  );
}

function Picture({ asset, maxHeight, onError, zoom, degrees }: FileViewProps & Look): ReactNode {
  const kept = useKept(asset);
  const [frameWidth, setFrameWidth] = useState(0);
  const [ratio, setRatio] = useState(4 / 3);

  const isSideways = degrees % 180 !== 0;
  const shownRatio = isSideways ? 1 / ratio : ratio;
  const frameHeight = Math.min(maxHeight, frameWidth / shownRatio);
  const height = frameHeight * zoom;
  const width = height * shownRatio;
  const unturned = isSideways ? { width: height, height: width } : { width, height };

  return (
    <ScrollView
      nestedScrollEnabled
      style={{ height: frameHeight }}
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
    >
      <ScrollView horizontal nestedScrollEnabled>
        <View style={[styles.stage, { width: Math.max(width, frameWidth), height }]}>
          <Image
            source={kept ? { uri: kept } : assetSource(assetUrl(asset.id))}
            accessibilityLabel={asset.filename}
            contentFit="contain"
            allowDownscaling={false}
            style={[styles.picture, unturned, { transform: [{ rotate: `${degrees}deg` }] }]}
            onLoad={({ source }) => setRatio(source.width / source.height)}
            onError={onError}
          />
        </View>
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  picture: { flexShrink: 0 },
});
