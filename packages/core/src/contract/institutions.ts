import * as z from 'zod';
import { currency, id, instant, optionalText, text, timeZone } from './fields.ts';
import type { Problems, Routes } from './route.ts';

export const institution = z.object({
  id,
  name: z.string(),
  logoUrl: z.string().nullable(),
  primaryColor: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  createdAt: instant,
});

const institutionSettings = institution.extend({
  country: z.string().nullable(),
  smsSender: z.string(),
  payout: z.object({
    /** Whether there is a way to be paid, without which a paid course cannot be published. */
    ready: z.boolean(),
    /** How to pay by bank transfer or in cash. Null while those are off. */
    instructions: z.string().nullable(),
    testCards: z.boolean(),
    /** False on a public server whose operator has not allowed test cards. */
    testCardsAllowed: z.boolean(),
  }),
});
export type InstitutionSettings = z.output<typeof institutionSettings>;

export const institutionFields = z.object({
  name: text(2, 80),
  primaryColor: text(1, 7).regex(/^#[0-9a-f]{6}$/i, 'Enter a colour such as #1E3A8A.'),
  timeZone,
  currency,
  /** By which local phone numbers are read. */
  country: text(1, 2)
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Enter a country code such as GB.')
    .nullish(),
  smsSender: text(1, 11).regex(
    /^[A-Za-z0-9 ]*$/,
    'Use only the letters A to Z, digits and spaces.',
  ),
});

export const newInstitution = institutionFields
  .omit({ smsSender: true, country: true })
  .partial({ primaryColor: true, timeZone: true, currency: true });
export type NewInstitution = z.output<typeof newInstitution>;

export const institutionProblems = {
  institutions_closed: [
    403,
    'This server takes no new institutions. Join one with an invite code.',
  ],
  test_cards_not_allowed: [403, 'The operator of this server has not allowed test cards.'],
  real_payout_is_on: [409, 'Test cards stay off while you take real payments.'],
} as const satisfies Problems;

export const institutions = {
  creation: {
    method: 'GET',
    path: '/institutions/creation',
    summary: 'Tell whether this server takes a new institution',
    access: 'public',
    output: z.object({ open: z.boolean() }),
  },
  settings: {
    method: 'GET',
    path: '/institution',
    summary: "Read the institution's settings",
    access: 'admin',
    output: institutionSettings,
  },
  update: {
    method: 'PATCH',
    path: '/institution',
    summary: "Change the institution's settings",
    access: 'admin',
    input: institutionFields.partial(),
    output: institutionSettings,
  },
  setLogo: {
    method: 'PUT',
    path: '/institution/logo',
    summary: 'Use an uploaded image as the logo, or remove the logo',
    access: 'admin',
    input: z.object({ assetId: id.nullable() }),
    output: institutionSettings,
  },
  setPayout: {
    method: 'PUT',
    path: '/institution/payout',
    summary: 'Choose the ways in which the institution is paid',
    access: 'admin',
    input: z.object({ testCards: z.boolean() }),
    output: institutionSettings,
  },
  setPaymentInstructions: {
    method: 'PUT',
    path: '/institution/payment-instructions',
    summary: 'Take bank transfers and cash, which switches test cards off. Null stops them',
    access: 'admin',
    input: z.object({ instructions: optionalText(1000) }),
    output: institutionSettings,
  },
} as const satisfies Routes;
