import type { Contract } from '@lectern/core/contract';
import type { Context } from '../../platform/context.ts';
import { assertExpectedMember } from '../../platform/http/caller.ts';
import { networkOf } from '../../platform/http/network.ts';
import type { Handlers } from '../../platform/http/router.ts';
import {
  clearTokenCookie,
  issueToken,
  readClaims,
  type Claims,
  type Exchange,
} from '../../platform/http/tokens.ts';
import { readMember } from '../members/list.ts';
import { readContact, readPhone } from './addresses.ts';
import { acceptPlace, findPlaces, requestClaimCode } from './by-claim.ts';
import {
  changePassword,
  confirmsPassword,
  register,
  requestReset,
  resetPassword,
  signInByPassword,
  wrongPassword,
} from './by-password.ts';
import { signInByCode } from './by-phone.ts';
import { sendCode } from './codes.ts';
import { proveContact, requestContactCode } from './contacts.ts';
import { deleteByCode, deleteByPassword } from './locked-out.ts';
import { deleteAccount, readMe, updateProfile } from './profile.ts';
import { endSignIn, moveSignIn, switchMember } from './sign-ins.ts';

async function replySignedIn(context: Context, exchange: Exchange, claims: Claims) {
  const member = await readMember(context, claims.memberId);
  return { token: issueToken(context, exchange, claims), member };
}

/** Runs a way in that may carry an invite code. Each code counts as a guess until it has worked. */
async function letIn(
  context: Context,
  exchange: Exchange,
  inviteCode: string | undefined,
  signIn: () => Promise<Claims>,
) {
  const guesses = context.limits.inviteGuessesByAddress;
  const address = networkOf(exchange.request);
  if (inviteCode) await guesses.spend(address);
  const claims = await signIn();
  if (inviteCode) await guesses.refund(address);
  return replySignedIn(context, exchange, claims);
}

function countCodeRequest({ limits }: Context, { request }: Exchange): Promise<void> {
  return limits.codesSentByAddress.spend(networkOf(request));
}

export const accountHandlers: Handlers<Contract['accounts']> = {
  register: (context, { input, once, ...exchange }) =>
    letIn(context, exchange, input.inviteCode, () => register(context, once, input)),

  login: (context, { input, once, ...exchange }) =>
    letIn(context, exchange, input.inviteCode, () => signInByPassword(context, once, input)),

  async requestCode(context, call) {
    await countCodeRequest(context, call);
    await sendCode(context, { channel: 'sms', address: readPhone(call.input.phone) }, 'sign-in');
  },

  verifyCode: (context, { input, once, ...exchange }) =>
    letIn(context, exchange, input.inviteCode, () => once((inside) => signInByCode(inside, input))),

  async requestReset(context, call) {
    await countCodeRequest(context, call);
    await requestReset(context, call.input.email);
  },

  async resetPassword(context, { input, once, ...exchange }) {
    return replySignedIn(context, exchange, await resetPassword(context, once, input));
  },

  async requestClaimCode(context, call) {
    await countCodeRequest(context, call);
    await requestClaimCode(context, readContact(call.input));
  },

  findPlaces: (context, { input }) => findPlaces(context, readContact(input), input.code),

  async acceptPlace(context, { input, once, ...exchange }) {
    return replySignedIn(context, exchange, await acceptPlace(context, once, input));
  },

  async logout(context, call) {
    const claims = readClaims(context, call.request);
    if (claims) {
      assertExpectedMember(call.request, claims.memberId);
      await endSignIn(context, claims.signInId);
    }
    clearTokenCookie(context, call);
  },

  async switchInstitution(context, { caller, input, ...exchange }) {
    return replySignedIn(context, exchange, await switchMember(context, caller, input.memberId));
  },

  redeemInvite: (context, { caller, input, once, ...exchange }) =>
    letIn(context, exchange, input.code, () =>
      once((inside) => moveSignIn(inside, caller, { inviteCode: input.code })),
    ),

  async joinForCourse(context, { caller, input, once, ...exchange }) {
    const claims = await once((inside) => moveSignIn(inside, caller, input));
    return replySignedIn(context, exchange, claims);
  },

  async foundInstitution(context, { caller, input, once, ...exchange }) {
    const claims = await once((inside) => moveSignIn(inside, caller, { institution: input }));
    return replySignedIn(context, exchange, claims);
  },

  me: (context, { caller }) => readMe(context, caller),

  async updateProfile(context, { caller, input, once }) {
    await once((inside) => updateProfile(inside, caller, input));
    return readMe(context, caller);
  },

  changePassword: (context, { caller, input, once }) =>
    changePassword(context, once, caller, input),

  async requestContactCode(context, { caller, input, ...exchange }) {
    await countCodeRequest(context, exchange);
    await requestContactCode(context, caller, readContact(input), input.currentPassword);
  },

  async proveContact(context, { caller, input, once }) {
    await once((inside) => proveContact(inside, caller, readContact(input), input.code));
    return readMe(context, caller);
  },

  async deleteAccount(context, { caller, input, once, ...exchange }) {
    if (!(await confirmsPassword(context, caller, input.currentPassword))) throw wrongPassword();
    await once((inside) => deleteAccount(inside, caller.userId));
    clearTokenCookie(context, exchange);
  },

  deleteByPassword: (context, { input, once }) => deleteByPassword(context, once, input),

  deleteByCode: (_context, { input, once }) => once((inside) => deleteByCode(inside, input)),
};
