import { contract } from '@lectern/core/contract';
import { api } from '@/platform/api';
import { useApiForm, type ApiForm } from '@/platform/forms';
import { signIn } from '@/platform/sign-in';

interface Values {
  code: string;
}

/** Redeems an invite code, and continues as the member that it makes. */
export function useJoinForm(code: string, onJoined: () => void): ApiForm<Values, Values> {
  return useApiForm({
    schema: contract.accounts.redeemInvite.input,
    defaultValues: { code },
    submit: (values) => signIn(() => api.accounts.redeemInvite(values)),
    problemFields: { invite_invalid: 'code' },
    onSuccess: onJoined,
  });
}
