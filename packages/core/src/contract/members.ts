import * as z from 'zod';
import { id, instant, optionalText, page, paging, text } from './fields.ts';
import { roles, type Problems, type Routes } from './route.ts';

const role = z.enum(roles, 'Choose a role.');

export const member = z.object({
  id,
  institutionId: id,
  userId: id.nullable(),
  role,
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  notifyEmail: z.boolean(),
  notifySms: z.boolean(),
  active: z.boolean(),
});
export type Member = z.output<typeof member>;

const invite = z.object({
  id,
  code: z.string(),
  institutionId: id,
  role,
  expiresAt: instant,
  usedBy: id.nullable(),
});
export type Invite = z.output<typeof invite>;

/** An invite or the join code, read in any case and with any spaces or hyphens. */
export const inviteCode = text(1, 20)
  .toUpperCase()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .length(8, 'A code has 8 letters and digits.');

/** `code` is null while joining by code is switched off. */
const joinCode = z.object({ code: z.string().nullable() });

const notes = z.object({
  items: z.array(z.object({ id, text: z.string(), authorName: z.string(), createdAt: instant })),
});

export const memberProblems = {
  invite_invalid: [400, 'This code is wrong, used or expired. Ask for a new one.'],
  deactivated: [403, 'Your access has been switched off. Ask your institution.'],
  last_admin: [409, 'An institution needs an admin. Make someone else an admin first.'],
  place_gone: [409, 'This place can no longer be claimed. Ask your institution.'],
  already_member: [409, 'Your account has another place at this institution. Ask its desk.'],
  member_deleted: [409, 'This person has deleted their account.'],
} as const satisfies Problems;

export const members = {
  list: {
    method: 'GET',
    path: '/members',
    summary: "List people by name. A trainer sees the staff and their own courses' participants",
    access: 'staff',
    input: paging.extend({
      group: z.enum(['staff', 'participants']).optional(),
      role: role.optional(),
      /** A group label, in any case. */
      label: text(1, 80).optional(),
      courseId: id.optional(),
      search: text(0, 100).optional(),
    }),
    output: page(member),
  },
  update: {
    method: 'PATCH',
    path: '/members/:id',
    summary: "Change a member's role, or switch their access off or on",
    access: 'admin',
    input: z.object({ role, active: z.boolean() }).partial(),
    output: member,
  },
  setGroup: {
    method: 'PUT',
    path: '/members/:id/group',
    summary: 'Give a participant a label by which reports can be filtered, or take it away',
    access: 'staff',
    input: z.object({ group: optionalText(80) }),
  },
  groups: {
    method: 'GET',
    path: '/groups',
    summary: 'List the group labels in use',
    access: 'staff',
    output: z.object({ items: z.array(z.object({ name: z.string(), count: z.int() })) }),
  },
  notes: {
    method: 'GET',
    path: '/members/:id/notes',
    summary: 'List the private notes on a participant, newest first. A trainer sees their own',
    access: 'staff',
    output: notes,
  },
  addNote: {
    method: 'POST',
    path: '/members/:id/notes',
    summary: 'Write a private note on a participant',
    access: 'staff',
    input: z.object({ text: text(1, 5000) }),
    output: notes,
    status: 201,
  },
  removeNote: {
    method: 'DELETE',
    path: '/notes/:id',
    summary: 'Delete a private note',
    access: 'staff',
  },
  invite: {
    method: 'POST',
    path: '/invites',
    summary: 'Make a one-use invite, good for 14 days. Only admins invite staff',
    access: 'staff',
    input: z.object({ role }),
    output: invite,
    status: 201,
  },
  listInvites: {
    method: 'GET',
    path: '/invites',
    summary: 'List unused invites. A trainer sees those they made',
    access: 'staff',
    input: paging,
    output: page(invite),
  },
  revokeInvite: {
    method: 'DELETE',
    path: '/invites/:id',
    summary: 'Withdraw an unused invite',
    access: 'staff',
  },
  joinCode: {
    method: 'GET',
    path: '/join-code',
    summary: 'Read the reusable code with which participants join',
    access: 'staff',
    output: joinCode,
  },
  replaceJoinCode: {
    method: 'POST',
    path: '/join-code',
    summary: 'Make a new join code; the old one stops working',
    access: 'admin',
    output: joinCode,
  },
  removeJoinCode: {
    method: 'DELETE',
    path: '/join-code',
    summary: 'Switch joining by code off',
    access: 'admin',
    output: joinCode,
  },
} as const satisfies Routes;
