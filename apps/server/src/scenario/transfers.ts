import type { EnrollmentDetail } from '@lectern/core/contract/enrollments';
import type { Person } from './people.ts';

export async function takeTransfers({ api }: Person): Promise<void> {
  const instructions = 'Northside Academy\nIBAN DE02 1203 0000 0000 2020 51';
  await api.institutions.setPaymentInstructions({ instructions });
}

export async function orderByTransfer(
  { api }: Person,
  courseId: string,
): Promise<EnrollmentDetail> {
  const { id } = await api.enrollments.enrol({ id: courseId });
  return api.enrollments.chooseTransfer({ id });
}
