import type { Me } from '@lectern/core/contract/accounts';
import { isStaff } from '@lectern/core/contract/route';
import type { PublicOffer } from '@lectern/core/contract/storefront';
import { useQuery } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openCheckout } from '@/features/enrollments/open-checkout';
import { useAction } from '@/platform/actions';
import { api, hasCode } from '@/platform/api';
import { FormError } from '@/platform/forms';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen, QueryView } from '@/platform/query-view';
import { signIn, useSignInState } from '@/platform/sign-in';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Stack } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useSignOut } from '../use-sign-out';
import { AccountForm } from './account-form';
import { OfferPage } from './offer-page';

/** Where a public page's button leads. Opening it changes nothing: joining takes a tap. */
export function EnrolScreen({ coursePage }: { coursePage: string }): ReactNode {
  const { t } = useTranslation();
  const { me } = useSignInState();
  // Kept above the query, which starts afresh when the member changes.
  const [hasAgreed, setHasAgreed] = useState(false);
  const query = useQuery({
    queryKey: ['storefront.offer', coursePage],
    queryFn: ({ signal }) => api.storefront.offer({ coursePage }, { signal }),
  });
  const frame = { title: t('storefront.enrol.title'), width: 'narrow' } as const;

  function nextStep(offer: PublicOffer): ReactNode {
    const { course, availability } = offer;
    const memberHere = me?.institution.id === offer.institution.id ? me.member : null;
    if (memberHere && isStaff(memberHere.role)) return <ForStaff courseId={course.id} />;
    if (memberHere && hasAgreed) return <ToCheckout courseId={course.id} />;
    if (memberHere && availability !== 'open') return <Redirect href={`/courses/${course.id}`} />;
    if (availability !== 'open') {
      return (
        <EmptyState
          icon="people-outline"
          title={t(`storefront.enrol.${availability}`)}
          message={t('storefront.enrol.haveSeat')}
          action={{
            label: t('storefront.enrol.toCourses'),
            onPress: () => router.replace('/my-courses'),
          }}
        />
      );
    }
    const step = {
      coursePage,
      submitLabel: t(
        course.priceMinor === 0 ? 'storefront.enrol.enrolFree' : 'storefront.enrol.toCheckout',
      ),
      onSignedIn: () => setHasAgreed(true),
    };
    return me ? <Confirmation {...step} me={me} offer={offer} /> : <AccountForm {...step} />;
  }

  if (hasCode(query.error, 'not_found')) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="link-outline"
          title={t('storefront.enrol.gone')}
          message={t('storefront.enrol.goneDetail')}
          action={{ label: t('storefront.enrol.toHome'), onPress: () => router.replace('/') }}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen query={query} {...frame}>
      {(offer) => <OfferPage offer={offer}>{nextStep(offer)}</OfferPage>}
    </QueryScreen>
  );
}

interface ConfirmationProps {
  me: Me;
  offer: PublicOffer;
  coursePage: string;
  submitLabel: string;
  onSignedIn: () => void;
}

function Confirmation({
  me,
  offer,
  coursePage,
  submitLabel,
  onSignedIn,
}: ConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [error, setError] = useState<unknown>();
  const join = useAction(() => signIn(() => api.accounts.joinForCourse({ coursePage })), {
    refresh: false,
    onSuccess: onSignedIn,
    onError: setError,
  });
  const isHere = me.institution.id === offer.institution.id;

  return (
    <Stack gap="lg">
      <Stack gap="xs">
        <Text variant="strong">{t('storefront.enrol.signedInAs', { name: me.member.name })}</Text>
        {!isHere && (
          <Text tone="muted">
            {t('storefront.enrol.joins', { institution: offer.institution.name })}
          </Text>
        )}
      </Stack>
      <FormError error={error} />
      <Button
        label={submitLabel}
        busy={join.busy}
        onPress={isHere ? onSignedIn : () => void join.run()}
      />
      <Button variant="link" label={t('storefront.enrol.notYou')} onPress={signOut} />
    </Stack>
  );
}

function ToCheckout({ courseId }: { courseId: string }): ReactNode {
  useEffect(() => openCheckout(courseId, 'replace'), [courseId]);
  return <LoadingState />;
}

/** A trainer sees only the courses that name them. */
function ForStaff({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.courses.get, { id: courseId });
  if (!hasCode(query.error, 'not_found')) {
    return <QueryView query={query}>{() => <Redirect href={`/courses/${courseId}`} />}</QueryView>;
  }
  return (
    <EmptyState
      icon="school-outline"
      title={t('storefront.enrol.onStaff')}
      message={t('storefront.enrol.onStaffDetail')}
      action={{ label: t('storefront.enrol.toHome'), onPress: () => router.replace('/') }}
    />
  );
}
