import type { Announcement } from '@lectern/core/contract/announcements';
import { channels as allChannels } from '@lectern/core/contract/messages';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { FormSheet } from '@/platform/form-sheet';
import { useApiForm } from '@/platform/forms';
import { InstantField } from '@/platform/instant-field';
import { useApiQuery } from '@/platform/queries';
import { useMe } from '@/platform/sign-in';
import { ChoiceField } from '@/ui/choice-field';
import type { Option } from '@/ui/option';
import { SelectField } from '@/ui/select-field';
import { afterSheetCloses } from '@/ui/sheet-frame';
import { SwitchField } from '@/ui/switch-field';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { composeForm, EVERYONE } from './compose-form';
import { audienceLabel } from './labels';
import { ReachPreview } from './reach-preview';
import { SmsCounter } from './sms-counter';

interface Props {
  /** Named people, in place of a choice of audience. */
  memberIds?: string[];
  /** A scheduled one to edit. Its audience stays. */
  scheduled?: Announcement;
  onClose: () => void;
}

const MOST_COURSES = 1000;

function useAudiences(enabled: boolean): Option<string>[] {
  const { t } = useTranslation();
  const isAdmin = useMe().member.role === 'admin';
  const { data } = useApiQuery(api.courses.list, { limit: MOST_COURSES }, { enabled });
  const courses = (data?.items ?? []).map(({ id, title }) => ({ value: id, label: title }));
  return isAdmin ? [{ value: EVERYONE, label: t('announcements.everyone') }, ...courses] : courses;
}

export function ComposeSheet({ memberIds, scheduled, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const named = memberIds && t('announcements.named', { count: memberIds.length });
  const fixedAudience = scheduled ? audienceLabel(scheduled) : named;
  const audiences = useAudiences(!fixedAudience);
  const audienceOf = (to: string) =>
    memberIds ? { memberIds } : { courseId: to === EVERYONE ? null : to };

  const form = useApiForm({
    schema: composeForm,
    defaultValues: {
      to: fixedAudience ?? '',
      title: scheduled?.title ?? '',
      body: scheduled?.body ?? '',
      channels: scheduled?.channels ?? ['inApp', 'email'],
      isLater: Boolean(scheduled),
      sendAt: scheduled?.sendAt ?? null,
    },
    submit: ({ to, isLater: _isLater, ...content }) =>
      scheduled
        ? api.announcements.update({ id: scheduled.id, ...content })
        : api.announcements.create({ ...content, ...audienceOf(to) }),
    onSuccess({ id }) {
      onClose();
      if (!scheduled) afterSheetCloses(() => router.push(`/announcements/${id}`));
    },
  });
  const { control, setValue } = form;
  const [to, body, channels, isLater] = useWatch({
    control,
    name: ['to', 'body', 'channels', 'isLater'],
  });

  useEffect(() => {
    if (!isLater) setValue('sendAt', null);
  }, [isLater, setValue]);

  return (
    <FormSheet
      title={t(scheduled ? 'announcements.edit' : 'announcements.new')}
      form={form}
      submitLabel={t(isLater ? 'announcements.form.schedule' : 'announcements.form.send')}
      onClose={onClose}
    >
      {fixedAudience ? (
        <Text variant="strong">{t('announcements.to', { audience: fixedAudience })}</Text>
      ) : (
        <SelectField
          control={control}
          name="to"
          label={t('announcements.form.audience')}
          options={audiences}
        />
      )}
      <TextField control={control} name="title" label={t('announcements.form.title')} />
      <TextField multiline control={control} name="body" label={t('announcements.form.body')} />
      {channels.includes('sms') && <SmsCounter text={body.trim()} />}
      <ChoiceField
        multiple
        control={control}
        name="channels"
        label={t('announcements.form.channels')}
        options={allChannels.map((value) => ({
          value,
          label: t(`announcements.channels.${value}`),
        }))}
      />
      {to !== '' && !scheduled && (
        <ReachPreview audience={audienceOf(to)} channels={channels} isToday={!isLater} />
      )}
      <SwitchField control={control} name="isLater" label={t('announcements.form.later')} />
      {isLater && (
        <InstantField
          control={control}
          name="sendAt"
          label={t('announcements.form.sendAt')}
          timeLabel={t('announcements.form.sendAtTime')}
          defaultTime="09:00"
        />
      )}
    </FormSheet>
  );
}
