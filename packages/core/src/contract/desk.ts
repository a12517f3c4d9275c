import * as z from 'zod';
import { email, id, instant, optionalText, phone, text, wholeNumber } from './fields.ts';
import type { Problems, Routes } from './route.ts';

const memberIds = z
  .array(id)
  .min(1, 'Choose at least one person.')
  .max(20_000, 'Choose at most 20,000 people.');

const passedOver = z.object({
  memberId: id,
  name: z.string(),
  /** `holding` is a seat that is held and not yet paid for. */
  reason: z.enum(['holding', 'deactivated', 'staff', 'enrolled']),
});
export type PassedOver = z.output<typeof passedOver>;

const deskEnrollment = z.object({
  enrolled: z.int(),
  /** Those of the enrolled who had paid, and had no seat or refund. No new payment is recorded for them. */
  alreadyPaid: z.int(),
  skipped: z.int(),
  passedOver: z.array(passedOver),
});
export type DeskEnrollment = z.output<typeof deskEnrollment>;

export const deskProblems = {
  unproved_member: [409, '{{name}} has signed up here with this e-mail, and has not proved it.'],
  already_listed: [409, 'Someone here has this e-mail or phone already.'],
  already_claimed: [409, 'This person has claimed their place already.'],
  too_few_seats: [409, 'The course has too few seats left for these people. Nobody was enrolled.'],
  enrollment_completed: [
    409,
    'This person has completed the course. Revoke the certificate first.',
  ],
} as const satisfies Problems;

export const desk = {
  addPerson: {
    method: 'POST',
    path: '/desk/people',
    summary: 'List a participant who has no account yet. Nothing is sent to them',
    access: 'admin',
    input: z
      .object({
        name: text(1, 100),
        email: email.nullable(),
        phone: phone.nullable(),
        group: optionalText(80),
        /** Lists them even if a member has signed up with this e-mail and not proved it. */
        listApart: z.boolean().optional(),
      })
      .refine((person) => person.email !== null || person.phone !== null, {
        path: ['email'],
        error: 'Enter an e-mail or a phone number.',
      }),
    output: z.object({ id }),
    status: 201,
  },
  makeCode: {
    method: 'POST',
    path: '/desk/people/:id/code',
    summary:
      'Make the one-use code with which a listed person claims their place. It ends any other',
    access: 'admin',
    output: z.object({ code: z.string(), expiresAt: instant }),
    status: 201,
  },
  invite: {
    method: 'POST',
    path: '/desk/invitations',
    summary: 'Ask listed people to claim their places, at most once a day. Others are passed over',
    access: 'admin',
    input: z.object({ memberIds }),
    output: z.object({ invited: z.int() }),
  },
  enrol: {
    method: 'POST',
    path: '/desk/courses/:id/enrollments',
    summary: 'Enrol people, all or none, passing over those who have a seat. A price of 0 is free',
    access: 'admin',
    input: z.object({
      memberIds,
      /** What each person has paid, in the course's currency. */
      priceMinor: wholeNumber(0, 2_000_000_000),
      method: z.enum(['cash', 'transfer']).default('cash'),
      excuseEarlier: z.boolean().default(false),
    }),
    output: deskEnrollment,
  },
  cancel: {
    method: 'POST',
    path: '/desk/enrollments/:id/cancel',
    summary: 'End an enrollment and free its seat. Its payment and learning history stay',
    access: 'admin',
  },
} as const satisfies Routes;
