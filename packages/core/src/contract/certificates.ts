import * as z from 'zod';
import { certificateKinds, certificateStatuses, PLACEHOLDER } from '../rules/certificates.ts';
import { editBase, id, instant, page, paging, text } from './fields.ts';
import { ownFigures } from './report-parts.ts';
import type { Problems, Routes } from './route.ts';

const MAX_LINES = 10;
const kind = z.enum(certificateKinds);

function wording(max: number): z.ZodString {
  return text(1, max).refine(
    (value) => !/\{[^{}]*\}/.test(value.replace(PLACEHOLDER, '')),
    'Use only the placeholders {name}, {course} and {date}.',
  );
}

export const templateFields = z.object({
  title: wording(80),
  bodyText: wording(500)
    .refine((value) => value.includes('{name}'), 'Put {name} where the person’s name belongs.')
    .refine((value) => value.split('\n').length <= MAX_LINES, `Use at most ${MAX_LINES} lines.`),
  backgroundAssetId: id.nullable().optional(),
});

const template = z.object({
  id,
  institutionId: id,
  title: z.string(),
  bodyText: z.string(),
  backgroundAssetId: id.nullable(),
});
export type CertificateTemplate = z.output<typeof template>;

/** All that it shows is as it was on the day of issue. */
const certificate = z.object({
  id,
  /** Null for the standard design, or once the template is deleted. */
  templateId: id.nullable(),
  memberId: id,
  courseId: id,
  serial: z.string(),
  kind,
  status: z.enum(certificateStatuses),
  revoked: z.boolean(),
  issuedAt: instant,
  /** The day on the institution's calendar. */
  issuedOn: z.string(),
  /** Null once its holder has deleted their account. */
  name: z.string().nullable(),
  courseTitle: z.string(),
  institutionName: z.string(),
  title: z.string(),
  bodyText: z.string(),
  backgroundAssetId: id.nullable(),
  checkUrl: z.string(),
});
export type Certificate = z.output<typeof certificate>;

const candidate = ownFigures
  .pick({ attended: true, held: true, bestExamPct: true, sessionsNeeded: true })
  .extend({
    memberId: id,
    name: z.string(),
    eligibleFor: kind.nullable(),
    /** The latest one that they were given. */
    certificate: certificate.pick({ id: true, kind: true, status: true, serial: true }).nullable(),
  });
export type Candidate = z.output<typeof candidate>;

const eligibility = z.object({
  courseTitle: z.string(),
  completionRule: z.object({ minAttendancePct: z.int(), minScorePct: z.int() }),
  sessionsToCome: z.int(),
  people: z.array(candidate),
});
export type Eligibility = z.output<typeof eligibility>;

export const certificateProblems = {
  not_eligible: [409, 'This person has not met the course’s attendance rule.'],
  certificate_replaced: [409, 'A newer certificate has replaced this one. Revoke that one.'],
  template_in_use: [409, 'A course uses this template. Choose another for it first.'],
  too_many_templates: [409, 'You have {{max}} templates already. Delete one first.'],
} as const satisfies Problems;

export const certificates = {
  eligibility: {
    method: 'GET',
    path: '/courses/:id/certificates/eligibility',
    summary: 'List a course’s participants with what each has earned and what each holds',
    access: 'staff',
    output: eligibility,
  },
  issue: {
    method: 'POST',
    path: '/courses/:id/certificates',
    summary: 'Issue to all who are eligible, or to one. Gives the valid certificates they now hold',
    access: 'staff',
    input: z.object({ memberId: id.optional() }),
    output: page(certificate),
    status: 201,
  },
  list: {
    method: 'GET',
    path: '/certificates',
    summary: 'List certificates, newest first: a participant’s own, or those of my courses',
    access: 'member',
    input: paging.extend({ courseId: id.optional() }),
    output: page(certificate),
  },
  get: {
    method: 'GET',
    path: '/certificates/:id',
    summary: 'Read a certificate',
    access: 'member',
    output: certificate,
  },
  revoke: {
    method: 'POST',
    path: '/certificates/:id/revoke',
    summary: 'Revoke a certificate, and make a completed enrollment active again',
    access: 'staff',
    output: certificate,
  },
  templates: {
    method: 'GET',
    path: '/certificate-templates',
    summary: 'List the institution’s certificate templates',
    access: 'staff',
    output: page(template),
  },
  createTemplate: {
    method: 'POST',
    path: '/certificate-templates',
    summary: 'Create a certificate template',
    access: 'admin',
    input: templateFields,
    output: template,
    status: 201,
  },
  updateTemplate: {
    method: 'PATCH',
    path: '/certificate-templates/:id',
    summary: 'Change a template. Certificates already issued stay as they are',
    access: 'admin',
    input: templateFields.partial().extend(editBase),
    output: template,
  },
  removeTemplate: {
    method: 'DELETE',
    path: '/certificate-templates/:id',
    summary: 'Delete a template that no course uses',
    access: 'admin',
  },
} as const satisfies Routes;
