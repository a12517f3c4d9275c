import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrolSheet } from '@/features/desk/enrol-sheet';
import { useInvitation } from '@/features/desk/use-invitation';
import { useAction } from '@/platform/actions';
import { useIsOnline } from '@/platform/network';
import { Button } from '@/ui/button';
import { Inline, Stack } from '@/ui/layout';
import { listMatchingIds, type MemberSearch } from './matching-ids';

interface ActionsProps {
  memberIds: string[];
  search: MemberSearch;
  onSelect: (memberIds: string[]) => void;
}

export function SelectionActions({ memberIds, search, onSelect }: ActionsProps): ReactNode {
  const { t } = useTranslation();
  const invite = useInvitation();
  const [isEnrolling, setEnrolling] = useState(false);
  const selectAll = useAction(listMatchingIds, { refresh: false, onSuccess: onSelect });
  const count = memberIds.length;
  const disabled = !useIsOnline() || count === 0;

  return (
    <Stack gap="xs">
      <Button
        variant="link"
        label={t('desk.select.all')}
        busy={selectAll.busy}
        onPress={() => void selectAll.run(search)}
      />
      <Inline>
        <Button
          grow
          variant="secondary"
          label={t('desk.select.invite', { count })}
          disabled={disabled}
          onPress={() => void invite(memberIds)}
        />
        <Button
          grow
          label={t('desk.select.enrol', { count })}
          disabled={disabled}
          onPress={() => setEnrolling(true)}
        />
      </Inline>
      {isEnrolling && <EnrolSheet memberIds={memberIds} onClose={() => setEnrolling(false)} />}
    </Stack>
  );
}
