import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ImportButton } from '@/features/imports/import-button';
import { useTabParam } from '@/platform/navigation/use-tab-param';
import { useIsOnline } from '@/platform/network';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { TabStrip } from '@/ui/tab-strip';
import { InviteList } from './invite-list';
import { InviteSheet } from './invite-sheet';
import { MemberList } from './member-list';

const TABS = ['participants', 'team', 'invites'] as const;

/** Any narrower, and a worded button would break the title. */
const ROOMY_HEADER = 360;

export function PeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [tab, setTab] = useTabParam(TABS);
  const { width, fontScale } = useWindowDimensions();
  const [isInviting, setInviting] = useState(false);

  const title = t('navigation.people');
  const tabs = TABS.map((value) => ({ value, label: t(`people.tabs.${value}`) }));
  const invite = {
    label: t('people.invite.participantTitle'),
    disabled: !isOnline,
    onPress: () => setInviting(true),
  };
  const inHeader = {
    ...invite,
    icon: 'person-add-outline',
    label: t('people.invite.open'),
  } as const;
  const frame = {
    title,
    toolbar: <TabStrip label={title} options={tabs} value={tab} onChange={setTab} />,
    actions: (
      <>
        <ImportButton />
        {width / fontScale < ROOMY_HEADER ? (
          <IconButton {...inHeader} />
        ) : (
          <Button {...inHeader} compact />
        )}
      </>
    ),
  };

  return (
    <>
      {tab === 'participants' && <MemberList frame={frame} group="participants" invite={invite} />}
      {tab === 'team' && <MemberList frame={frame} group="staff" invite={invite} />}
      {tab === 'invites' && <InviteList frame={frame} />}
      {isInviting && (
        <InviteSheet
          suggestedRole={tab === 'team' ? 'trainer' : 'participant'}
          onClose={() => setInviting(false)}
        />
      )}
    </>
  );
}
