import type { ParticipantCourse, StaffCourse } from '@lectern/core/contract/courses';
import type { EnrollmentDetail } from '@lectern/core/contract/enrollments';
import type { Session } from '@lectern/core/contract/sessions';

export function minutesFromNow(minutes: number): string {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

export function makeSession(changes: Partial<Session> = {}): Session {
  return {
    id: 'rows',
    courseId: 'data',
    order: 0,
    sectionId: null,
    freePreview: false,
    locked: false,
    done: false,
    type: 'live',
    title: 'Rows and columns',
    startsAt: '2027-03-09T18:00:00.000Z',
    durationMin: 90,
    location: null,
    roomName: null,
    status: 'scheduled',
    notes: null,
    meetingUrl: null,
    recordingAssetId: null,
    videoUrl: null,
    cancelReason: null,
    ...changes,
  };
}

/** On sale at €49, as a participant without a seat sees it. */
export function makeCourse(changes: Partial<ParticipantCourse> = {}): ParticipantCourse {
  return {
    view: 'participant',
    id: 'data',
    institutionId: 'northside',
    title: 'Data Analysis',
    seriesId: 'data',
    description: '',
    outcomes: [],
    coverAssetId: null,
    coverUrl: null,
    salesCloseAt: null,
    mode: 'online',
    priceMinor: 4900,
    currency: 'EUR',
    capacity: null,
    seatsLeft: null,
    seatsTaken: null,
    status: 'published',
    startsAt: null,
    sessionCount: 1,
    sections: [],
    sessions: [makeSession()],
    materials: [],
    assessments: [],
    trainers: [],
    trainerIds: [],
    completionRule: { minAttendancePct: 80, minScorePct: 0 },
    enrollment: null,
    ...changes,
  };
}

export function makeStaffCourse(changes: Partial<StaffCourse> = {}): StaffCourse {
  const course = makeCourse();
  const completionRule = { ...course.completionRule, examIds: null };
  return {
    ...course,
    completionRule,
    certificateTemplateId: null,
    view: 'staff',
    seatsTaken: 0,
    blockers: [],
    ...changes,
  };
}

export function makeEnrollment(status: EnrollmentDetail['status']): EnrollmentDetail {
  return {
    id: 'seat',
    courseId: 'data',
    memberId: 'member-Mina',
    memberName: 'Mina Okafor',
    status,
    priceMinor: 4900,
    currency: 'EUR',
    holdExpiresAt: status === 'pending_payment' ? minutesFromNow(30) : null,
    paymentId: null,
    payment: null,
    paidWithoutSeat: false,
    transferReference: null,
    paymentInstructions: null,
    createdAt: minutesFromNow(0),
  };
}
