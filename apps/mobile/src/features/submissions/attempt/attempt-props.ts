import type { ParticipantAssessment } from '@lectern/core/contract/assessments';
import type { ParticipantSubmission } from '@lectern/core/contract/submissions';

export interface AttemptProps {
  attempt: ParticipantSubmission;
  /** The attempt is usable without it, as while it loads or offline. */
  assessment: ParticipantAssessment | undefined;
  reread: () => Promise<unknown>;
}

/** A lone question needs no number. */
export function numberAt({ questions }: ParticipantSubmission, index: number): number | undefined {
  return questions.length > 1 ? index + 1 : undefined;
}
