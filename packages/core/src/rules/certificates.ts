import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Completion } from './completion.ts';

export const certificateKinds = ['completion', 'participation'] as const;
type CertificateKind = (typeof certificateKinds)[number];

export const certificateStatuses = ['valid', 'revoked', 'replaced'] as const;
export type CertificateStatus = (typeof certificateStatuses)[number];

interface Wording {
  title: string;
  bodyText: string;
}

export const standardWording: Record<CertificateKind, Wording> = {
  completion: {
    title: 'Certificate of Completion',
    bodyText: 'This certifies that\n{name}\nhas successfully completed\n{course}\non {date}',
  },
  participation: {
    title: 'Certificate of Participation',
    bodyText: 'This confirms that\n{name}\ntook part in\n{course}\nIssued on {date}',
  },
};

/** A template speaks of completing, which a participation document must never claim. */
export function wordingFor(kind: CertificateKind, template: Wording | undefined): Wording {
  const { title, bodyText } = (kind === 'completion' && template) || standardWording[kind];
  return { title, bodyText };
}

export function earnedKind({
  attendanceMet,
  scoreMet,
}: Pick<Completion, 'attendanceMet' | 'scoreMet'>): CertificateKind | null {
  if (!attendanceMet) return null;
  return scoreMet ? 'completion' : 'participation';
}

interface Standing {
  eligibleFor: CertificateKind | null;
  /** The latest one that the person was given for the course. */
  certificate: { kind: CertificateKind; status: CertificateStatus } | null;
}

/** What issuing to this one person gives them. Null if there is nothing new to give. */
export function kindToIssue({ eligibleFor, certificate }: Standing): CertificateKind | null {
  if (certificate?.status !== 'valid') return eligibleFor;
  const isStepUp = certificate.kind === 'participation' && eligibleFor === 'completion';
  return isStepUp ? eligibleFor : null;
}

/** Issuing to all never undoes a revocation. */
export function isIssuedWithAll(standing: Standing): boolean {
  return standing.certificate?.status !== 'revoked' && kindToIssue(standing) !== null;
}

/** "10 June 2027", from a day in no time zone. */
export function dayInWords(day: string): string {
  return format(parseISO(day), 'd MMMM yyyy');
}

export const PLACEHOLDER = /\{(name|course|date)\}/g;
type Placeholders = Record<'name' | 'course' | 'date', string>;

/** In one pass, so that a value which looks like a placeholder stays as it is. */
export function fillIn(text: string, values: Placeholders): string {
  return text.replace(PLACEHOLDER, (_match, key: keyof Placeholders) => values[key]);
}
