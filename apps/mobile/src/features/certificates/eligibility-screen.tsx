import type { Candidate, Eligibility } from '@lectern/core/contract/certificates';
import { isIssuedWithAll, kindToIssue } from '@lectern/core/rules/certificates';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { isOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { HeroCard } from '@/ui/hero-card';
import { ListRow } from '@/ui/list-row';
import { ListScreen } from '@/ui/list-screen';
import { useConfirm } from '@/ui/overlay-provider';
import { Text } from '@/ui/text';
import { CertificateStatusBadge } from './certificate-row';
import { ruleText, standingText } from './standing-text';

/** Who in a course has earned what, and the buttons that issue it. */
export function EligibilityScreen({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const query = useApiQuery(api.certificates.eligibility, { id: courseId });
  const issue = useAction(api.certificates.issue, {
    confirmation: t('certificates.roster.issuedToast'),
  });
  const { data } = query;
  const hasPeople = data !== undefined && data.people.length > 0;
  const ready = data?.people.filter(isIssuedWithAll).length ?? 0;

  async function askAndIssue(memberId?: string): Promise<void> {
    const count = data?.sessionsToCome ?? 0;
    const question = {
      title: t('certificates.roster.earlyTitle'),
      message: t('certificates.roster.earlyMessage', { count }),
      confirmLabel: t('certificates.roster.earlyConfirm'),
    };
    if (count === 0 || (await confirm(question))) await issue.run({ id: courseId, memberId });
  }

  return (
    <ListScreen
      title={t('navigation.certificates')}
      subtitle={data?.courseTitle}
      back="/certificates"
      items={data?.people}
      keyOf={(person) => person.memberId}
      onRefresh={() => isOnline() && query.refetch()}
      listHeader={hasPeople && <Summary {...data} />}
      renderItem={(person) =>
        data && (
          <PersonRow
            person={person}
            detail={standingText(person, data.completionRule)}
            onIssue={() => void askAndIssue(person.memberId)}
          />
        )
      }
      empty={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="people-outline"
              title={t('certificates.roster.empty')}
              message={t('certificates.roster.emptyMessage')}
            />
          )}
        </QueryView>
      }
      footer={
        hasPeople && (
          <Button
            icon="ribbon-outline"
            label={t('certificates.roster.issueAll', { count: ready })}
            disabled={ready === 0}
            busy={issue.busy}
            onPress={() => void askAndIssue()}
          />
        )
      }
    />
  );
}

function Summary({ people, completionRule }: Eligibility): ReactNode {
  const { t } = useTranslation();
  const holders = people.filter(({ certificate }) => certificate?.status === 'valid').length;
  return (
    <HeroCard eyebrow={t('certificates.roster.holding')} figure={`${holders} / ${people.length}`}>
      <Text variant="subtitle" tone="onPrimary">
        {ruleText(completionRule)}
      </Text>
    </HeroCard>
  );
}

function PersonRow(props: { person: Candidate; detail: string; onIssue: () => void }): ReactNode {
  const { t } = useTranslation();
  const { name, certificate } = props.person;
  const canIssue = kindToIssue(props.person) !== null;
  const verb = certificate?.status === 'revoked' ? 'issueAgain' : 'issue';
  return (
    <ListRow
      title={name}
      detail={props.detail}
      leading={<Avatar name={name} />}
      onPress={certificate ? () => router.push(`/certificates/${certificate.id}`) : undefined}
      badge={certificate && !canIssue && <CertificateStatusBadge status={certificate.status} />}
      trailing={
        canIssue && (
          <Button
            compact
            variant="secondary"
            label={t(`certificates.roster.${verb}`)}
            accessibilityLabel={t(`certificates.roster.${verb}To`, { name })}
            onPress={props.onIssue}
          />
        )
      }
    />
  );
}
