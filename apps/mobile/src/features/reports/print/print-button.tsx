import { describeCall } from '@lectern/core/client';
import { contract } from '@lectern/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { http } from '@/platform/api/http';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { useIsWide } from '@/ui/use-is-wide';
import type { Filter } from '../parts/use-report-filter';
import { printPage } from './print-page';

interface Props {
  filter?: Filter;
  /** Prints this one person's report. */
  memberId?: string;
}

/** For a screen's header. */
export function PrintButton({ filter, memberId: id }: Props): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { run, busy } = useAction(print, { refresh: false });

  async function print(): Promise<void> {
    const call = id
      ? describeCall(contract.reports.printMember, { ...filter, id })
      : describeCall(contract.reports.print, { ...filter });
    await printPage((await http.request<string>(call)).data);
  }

  const button = {
    icon: 'print-outline',
    label: t('participant.print'),
    onPress: () => void run(),
  } as const;
  if (!isWide) return <IconButton {...button} disabled={busy} />;
  return <Button {...button} variant="secondary" busy={busy} />;
}
