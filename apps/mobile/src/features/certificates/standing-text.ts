import type { Candidate, Eligibility } from '@lectern/core/contract/certificates';
import { kindToIssue } from '@lectern/core/rules/certificates';
import { formatPercent } from '@/platform/format';
import { i18n } from '@/platform/i18n';

type Rule = Eligibility['completionRule'];

/** A threshold of 0 asks for nothing, and so is not named. */
export function ruleText(rule: Rule): string {
  const withAttendance = rule.minScorePct > 0 ? 'both' : 'attendance';
  const withoutAttendance = rule.minScorePct > 0 ? 'score' : 'nothing';
  const asks = rule.minAttendancePct > 0 ? withAttendance : withoutAttendance;
  return i18n.t(`certificates.roster.rule.${asks}`, rule);
}

function attendanceShortfall({ attended, held, sessionsNeeded }: Candidate, rule: Rule): string {
  if (sessionsNeeded) return i18n.t('certificates.roster.toAttend', { count: sessionsNeeded });
  if (held === 0) return i18n.t('certificates.roster.noRegister');
  const needed = rule.minAttendancePct;
  return i18n.t('certificates.roster.outOfReach', { attended, held, needed });
}

function scoreShortfall({ bestExamPct }: Candidate, rule: Rule): string {
  if (bestExamPct === null) return i18n.t('certificates.roster.noExamScore');
  const score = formatPercent(bestExamPct);
  return i18n.t('certificates.roster.lowScore', { score, needed: rule.minScorePct });
}

function holding({ kind, status, serial }: NonNullable<Candidate['certificate']>): string {
  if (status === 'revoked') return i18n.t('certificates.roster.wasRevoked', { serial });
  const label = i18n.t(`certificates.kinds.${kind}`);
  return i18n.t('certificates.roster.holds', { kind: label, serial });
}

/** What a person holds, what they can be given, and what keeps them from more. */
export function standingText(person: Candidate, rule: Rule): string {
  const { certificate, eligibleFor } = person;
  const next = kindToIssue(person);
  const sentences = [
    certificate && holding(certificate),
    next && i18n.t(`certificates.roster.eligible.${next}`),
    eligibleFor === 'participation' && scoreShortfall(person, rule),
    eligibleFor === null && attendanceShortfall(person, rule),
  ];
  return sentences.filter(Boolean).join(' ');
}
