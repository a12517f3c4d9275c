import type { Peer } from '@lectern/core/contract/live';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { joinDetails } from '@/ui/join-details';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';

interface Props {
  peers: Peer[];
  selfId: string;
  /** For a trainer. */
  onMute?: (peerId: string) => void;
}

function soundOf({ carriesMedia, microphone }: Peer): 'inApp' | 'speaking' | 'muted' {
  if (!carriesMedia) return 'inApp';
  return microphone ? 'speaking' : 'muted';
}

export function PeopleList({ peers, selfId, onMute }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('live.people.title', { number: peers.length })}>
      {peers.map((peer) => {
        const { id, name, teaches } = peer;
        const sound = soundOf(peer);
        const mayMute = onMute && id !== selfId && sound === 'speaking';
        return (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={id === selfId ? t('live.people.you', { name }) : name}
            detail={joinDetails(teaches && t('live.people.trainer'), t(`live.people.${sound}`))}
            trailing={
              mayMute && (
                <Button
                  compact
                  variant="secondary"
                  label={t('live.controls.mute')}
                  accessibilityLabel={t('live.people.muteNamed', { name })}
                  onPress={() => onMute(id)}
                />
              )
            }
          />
        );
      })}
    </Section>
  );
}
