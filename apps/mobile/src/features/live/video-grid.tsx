import type { Peer } from '@lectern/core/contract/live';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/ui/avatar';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { useIsWide } from '@/ui/use-is-wide';
import type { LiveRoom } from './live-room';

interface Props {
  room: LiveRoom;
  peers: Peer[];
  selfId: string;
}

/** The first person has the whole width, and the others share the rows below. */
export function VideoGrid({ room, peers, selfId }: Props): ReactNode {
  const { t } = useTranslation();
  const share = useIsWide() ? '33.33%' : '50%';
  return (
    <View style={styles.grid}>
      {peers.map((peer, index) => {
        const { id, name, microphone, carriesMedia } = peer;
        return (
          <View key={id} style={[styles.cell, { width: index === 0 ? '100%' : share }]}>
            <View style={styles.tile}>
              <Avatar name={name} />
              {room.pictureOf(peer, id === selfId)}
              <View style={styles.name}>
                <Icon
                  name={microphone && carriesMedia ? 'mic-outline' : 'mic-off-outline'}
                  size={14}
                />
                <Text variant="detail" tone="default" numberOfLines={1} style={styles.shrink}>
                  {id === selfId ? t('live.people.you', { name }) : name}
                </Text>
              </View>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  tile: {
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.track,
  },
  name: {
    position: 'absolute',
    left: space.xs,
    bottom: space.xs,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.inner,
    backgroundColor: colors.page,
  },
  shrink: { flexShrink: 1 },
});
