import * as z from 'zod';
import { email, id, phone, text } from './fields.ts';
import { institution, newInstitution } from './institutions.ts';
import { inviteCode, member } from './members.ts';
import { roles, type Problems, type Routes } from './route.ts';
import { coursePage } from './storefront.ts';

const personName = text(1, 100);

function password(whenMissing: string): z.ZodString {
  return z
    .string(whenMissing)
    .refine(
      (typed) => new TextEncoder().encode(typed).length <= 72,
      'Use at most 72 bytes: the rest of a longer password would be ignored.',
    );
}

const newPassword = password('Choose a password.').min(8, 'Use at least 8 characters.');
const typedPassword = password('Enter your password.').min(1, 'Enter your password.');

const oneTimeCode = text(1, 12)
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6 digits.');

/**
 * Where someone who signs up or in wants to land: a new institution, one they are invited to, or
 * the one that sells the course of a public page.
 */
const destination = z.object({ institution: newInstitution, inviteCode, coursePage }).partial();
export type Destination = z.output<typeof destination>;

const contact = z.object({ channel: z.enum(['email', 'sms']), address: text(1, 254) });
export type Contact = z.output<typeof contact>;

/** `token` is left out when it was set as a cookie. */
const signedIn = z.object({ token: z.string().optional(), member });
export type SignedIn = z.output<typeof signedIn>;

const me = z.object({
  member,
  institution,
  account: z.object({ emailProved: z.boolean(), hasPassword: z.boolean() }),
  /** Every institution that this user can switch to, the current one included. */
  memberships: z.array(
    z.object({ memberId: id, institutionName: z.string(), role: z.enum(roles) }),
  ),
});
export type Me = z.output<typeof me>;

export const accountProblems = {
  destination_needed: [400, 'Either create an institution or enter an invite code.'],
  wrong_credentials: [401, 'The e-mail or the password is wrong.'],
  wrong_password: [401, 'The password is wrong.'],
  wrong_code: [401, 'The code is wrong or has expired.'],
  email_taken: [409, 'This e-mail has an account already. Sign in, or reset the password.'],
  phone_taken: [409, 'This phone number belongs to another account.'],
  email_needed: [409, 'Add an e-mail address before you set a password.'],
  sign_up_needed: [409, 'No account has this number yet. Create one with the same code.'],
  code_not_sent: [503, 'The code could not be sent. Try again in a moment.'],
} as const satisfies Problems;

/** The members that the account was, so that a device can wipe what it kept for them. */
const deleted = z.object({ memberIds: z.array(id) });
export type Deleted = z.output<typeof deleted>;

export const accounts = {
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account, with a new institution, an invite code or a public course page',
    access: 'public',
    input: destination.extend({ name: personName, email, password: newPassword }),
    output: signedIn,
    status: 201,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in by e-mail and password, to the institution used last unless one is named',
    access: 'public',
    input: destination.extend({ email, password: typedPassword }),
    output: signedIn,
  },
  requestCode: {
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Text a one-time code to a phone number given with its country code',
    access: 'public',
    input: z.object({ phone }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/otp/verify',
    summary:
      'Sign in by one-time code; with a name and a destination, sign up if the number is new',
    access: 'public',
    input: destination.extend({ phone, code: oneTimeCode, name: personName.optional() }),
    output: signedIn,
  },
  requestReset: {
    method: 'POST',
    path: '/auth/password/forgot',
    summary: 'Mail a reset code. The reply does not tell whether the address has an account',
    access: 'public',
    input: z.object({ email }),
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/password/reset',
    summary: 'Set a new password with a reset code, end every sign-in, and sign in',
    access: 'public',
    input: z.object({ email, code: oneTimeCode, password: newPassword }),
    output: signedIn,
  },
  requestClaimCode: {
    method: 'POST',
    path: '/auth/claim/request',
    summary:
      'Send a code to an address that staff have listed. The reply does not tell if they have',
    access: 'public',
    input: contact,
  },
  findPlaces: {
    method: 'POST',
    path: '/auth/claim/places',
    summary: 'List the places waiting at an address, with its code, which stays good',
    access: 'public',
    input: contact.extend({ code: oneTimeCode }),
    output: z.object({
      items: z.array(z.object({ memberId: id, name: z.string(), institutionName: z.string() })),
      /** Whether an account has this e-mail already, so that its password is needed. */
      hasPassword: z.boolean(),
    }),
  },
  acceptPlace: {
    method: 'POST',
    path: '/auth/claim',
    summary: "Accept a place and sign in. An e-mail needs its account's password, or a new one",
    access: 'public',
    input: contact.extend({ code: oneTimeCode, memberId: id, password: newPassword.optional() }),
    output: signedIn,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: "End the request's token, if it has one and it is the expected member's",
    access: 'public',
  },
  switchInstitution: {
    method: 'POST',
    path: '/auth/switch',
    summary: "Continue as another of this user's members",
    access: 'member',
    input: z.object({ memberId: id }),
    output: signedIn,
  },
  redeemInvite: {
    method: 'POST',
    path: '/invites/redeem',
    summary: 'Join another institution by invite or join code, and switch to it',
    access: 'member',
    input: z.object({ code: inviteCode }),
    output: signedIn,
  },
  joinForCourse: {
    method: 'POST',
    path: '/auth/join',
    summary: 'Join the institution that sells the course of a public page, and switch to it',
    access: 'member',
    input: z.object({ coursePage }),
    output: signedIn,
  },
  foundInstitution: {
    method: 'POST',
    path: '/institutions',
    summary: 'Create another institution, and switch to it as its admin',
    access: 'member',
    input: newInstitution,
    output: signedIn,
    status: 201,
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: 'Read who is signed in, and where',
    access: 'member',
    output: me,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    summary: "Change my name, or this institution's two notification switches",
    access: 'member',
    input: z
      .object({ name: personName, notifyEmail: z.boolean(), notifySms: z.boolean() })
      .partial(),
    output: me,
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    summary:
      'Change my password and end my other sign-ins. The current one is needed if I have one',
    access: 'member',
    input: z.object({ currentPassword: typedPassword.optional(), password: newPassword }),
  },
  requestContactCode: {
    method: 'POST',
    path: '/me/contacts/request',
    summary: 'Send a code to an e-mail or phone to make it mine. Needs my password if I have one',
    access: 'member',
    input: contact.extend({ currentPassword: typedPassword.optional() }),
  },
  proveContact: {
    method: 'POST',
    path: '/me/contacts/verify',
    summary: 'Prove an e-mail or phone with its code, and use it from now on',
    access: 'member',
    input: contact.extend({ code: oneTimeCode }),
    output: me,
  },
  deleteAccount: {
    method: 'POST',
    path: '/me/delete',
    summary: 'Anonymise my account everywhere, keeping payments. Needs my password if I have one',
    access: 'member',
    input: z.object({ currentPassword: typedPassword.optional() }),
  },
  deleteByPassword: {
    method: 'POST',
    path: '/auth/delete',
    summary: 'Delete my account without signing in, as someone deactivated everywhere has to',
    access: 'public',
    input: z.object({ email, password: typedPassword }),
    output: deleted,
  },
  deleteByCode: {
    method: 'POST',
    path: '/auth/otp/delete',
    summary: 'Delete my account without signing in, with a one-time code',
    access: 'public',
    input: z.object({ phone, code: oneTimeCode }),
    output: deleted,
  },
} as const satisfies Routes;
