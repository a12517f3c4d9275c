import type { ImportedList } from '@lectern/core/contract/imports';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrolSheet } from '@/features/desk/enrol-sheet';
import { useInvitation } from '@/features/desk/use-invitation';
import { useAction } from '@/platform/actions';
import { useLeaveGuard } from '@/platform/navigation/use-leave-guard';
import { useIsOnline } from '@/platform/network';
import { pickDocuments } from '@/platform/uploads';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TextInput } from '@/ui/text-field';
import { FRAME, Preview } from './preview';
import { ReadingNotice } from './reading-notice';
import { useImport } from './use-import';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const state = useImport();
  const [pasted, setPasted] = useState('');
  const picking = useAction(() => pickDocuments(), {
    refresh: false,
    onSuccess: ([file]) => file && state.read({ list: file }),
  });
  useLeaveGuard(pasted !== '' && !state.result);

  if (state.result) return <Outcome result={state.result} />;
  if (state.preview) return <Preview list={state.preview} state={state} />;
  return (
    <Screen
      {...FRAME}
      title={t('imports.title')}
      footer={
        <Button
          label={t('imports.preview')}
          busy={state.busy}
          disabled={!isOnline || !pasted.trim()}
          onPress={() => state.read({ list: pasted })}
        />
      }
    >
      <Text>{t('imports.intro')}</Text>
      <Button
        variant="secondary"
        icon="document-outline"
        label={t('imports.pick')}
        disabled={!isOnline || state.busy}
        onPress={() => void picking.run()}
      />
      <ReadingNotice {...state} />
      <TextInput
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        label={t('imports.paste')}
        hint={t('imports.pasteHint')}
        value={pasted}
        onChange={setPasted}
      />
    </Screen>
  );
}

function Outcome({ result: { rows, memberIds, added } }: { result: ImportedList }): ReactNode {
  const { t } = useTranslation();
  const [isEnrolling, setEnrolling] = useState(false);
  const invite = useInvitation();
  const leftOut = rows.length - memberIds.length;
  const known = memberIds.length - added;
  return (
    <Screen {...FRAME} title={t('imports.title')}>
      <Notice
        tone="good"
        message={t('imports.added', { count: added })}
        detail={t('imports.outcome', { known, leftOut })}
      />
      <Button label={t('imports.enrol')} onPress={() => setEnrolling(true)} />
      <Button
        variant="secondary"
        label={t('desk.invitation.send')}
        onPress={() => void invite(memberIds)}
      />
      <Button
        variant="link"
        label={t('imports.toPeople')}
        onPress={() => router.dismissTo('/people')}
      />
      {isEnrolling && <EnrolSheet memberIds={memberIds} onClose={() => setEnrolling(false)} />}
    </Screen>
  );
}
