import * as z from 'zod';
import { id, instant, text } from './fields.ts';
import type { Routes } from './route.ts';

/** The last part of a course's public address, such as `data-analysis-0k3x9q2m`. */
export const coursePage = text(1, 100);

/** An address, which answers only while the admin has public pages switched on. */
const publicLink = z.object({ url: z.string(), isPublic: z.boolean() });
export type PublicLink = z.output<typeof publicLink>;

const publicOffer = z.object({
  institution: z.object({
    id,
    name: z.string(),
    logoUrl: z.string().nullable(),
    primaryColor: z.string(),
    timeZone: z.string(),
  }),
  course: z.object({
    id,
    title: z.string(),
    priceMinor: z.int(),
    currency: z.string(),
    startsAt: instant.nullable(),
  }),
  availability: z.enum(['open', 'full', 'closed']),
  url: z.string(),
});
export type PublicOffer = z.output<typeof publicOffer>;

export const storefront = {
  catalogueLink: {
    method: 'GET',
    path: '/storefront',
    summary: "Read the public catalogue's address, and whether public pages are on",
    access: 'staff',
    output: publicLink,
  },
  setPublic: {
    method: 'PUT',
    path: '/storefront',
    summary: 'Switch the public pages of the catalogue and of every published course on or off',
    access: 'admin',
    input: z.object({ isPublic: z.boolean() }),
    output: publicLink,
  },
  courseLink: {
    method: 'GET',
    path: '/courses/:id/link',
    summary: "Read the address of a published course's public page",
    access: 'staff',
    output: publicLink,
  },
  offer: {
    method: 'GET',
    path: '/storefront/courses/:coursePage',
    summary: 'Read who sells the course of a public page, and at what price',
    access: 'public',
    output: publicOffer,
  },
} as const satisfies Routes;
