import { isStaff } from '@lectern/core/contract/route';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useMe } from '@/platform/sign-in';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Columns, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';
import { DeleteAccountSheet, NameSheet, PasswordSheet } from './account-sheets';
import { ContactSheet } from './contact-sheet';
import { Memberships } from './memberships';
import { useSignOut } from './use-sign-out';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { member, institution } = useMe();
  const signOut = useSignOut();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Screen
      title={t(isStaff(member.role) ? 'navigation.account' : 'navigation.profile')}
      subtitle={institution.name}
    >
      <Columns>
        <Stack gap="xl">
          <Details />
          <Section title={t('accounts.profile.notifications')}>
            <NotificationSwitch
              setting="notifyEmail"
              missing={member.email ? undefined : t('accounts.profile.needsEmail')}
            />
            <NotificationSwitch
              setting="notifySms"
              missing={member.phone ? undefined : t('accounts.profile.needsPhone')}
            />
          </Section>
        </Stack>
        <Stack gap="xl">
          <Memberships />
          <Stack>
            <Button
              variant="secondary"
              icon="log-out-outline"
              label={t('accounts.profile.signOut')}
              onPress={signOut}
            />
            <Button
              variant="link"
              label={t('accounts.deletion.open')}
              onPress={() => setIsDeleting(true)}
            />
          </Stack>
        </Stack>
      </Columns>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </Screen>
  );
}

function Details(): ReactNode {
  const { t } = useTranslation();
  const { member, account } = useMe();
  const [sheet, setSheet] = useState<'name' | 'email' | 'phone' | 'password'>();
  const close = (): void => setSheet(undefined);
  const isUnproved = member.email !== null && !account.emailProved;

  return (
    <Section title={t('accounts.profile.details')}>
      <ListRow
        icon="person-outline"
        title={t('accounts.profile.name')}
        detail={member.name}
        onPress={() => setSheet('name')}
      />
      <ListRow
        icon="mail-outline"
        title={t('accounts.fields.email')}
        detail={member.email ?? t('accounts.profile.notAdded')}
        badge={isUnproved && <Badge tone="warning" label={t('accounts.profile.notConfirmed')} />}
        onPress={() => setSheet('email')}
      />
      <ListRow
        icon="call-outline"
        title={t('accounts.fields.phone')}
        detail={member.phone ?? t('accounts.profile.notAdded')}
        onPress={() => setSheet('phone')}
      />
      {/* A password signs in only together with an e-mail address. */}
      {member.email !== null && (
        <ListRow
          icon="key-outline"
          title={t(`accounts.profile.${account.hasPassword ? 'changePassword' : 'setPassword'}`)}
          onPress={() => setSheet('password')}
        />
      )}
      {sheet === 'name' && <NameSheet onClose={close} />}
      {(sheet === 'email' || sheet === 'phone') && <ContactSheet kind={sheet} onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
    </Section>
  );
}

interface SwitchProps {
  setting: 'notifyEmail' | 'notifySms';
  /** Why nothing would arrive, even with the switch on. */
  missing: string | undefined;
}

function NotificationSwitch({ setting, missing }: SwitchProps): ReactNode {
  const { t } = useTranslation();
  const saved = useMe().member[setting];
  const [wanted, setWanted] = useState(saved);
  const save = useAction(api.accounts.updateProfile);

  function change(value: boolean): void {
    if (save.busy) return;
    setWanted(value);
    void save.run({ [setting]: value });
  }

  return (
    <SwitchRow
      label={t(`accounts.profile.${setting}`)}
      detail={missing ?? t('accounts.profile.notifyDetail')}
      value={save.busy ? wanted : saved}
      onChange={change}
    />
  );
}
