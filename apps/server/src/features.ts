import { accountJobs } from './features/accounts/jobs.ts';
import { accountHandlers } from './features/accounts/routes.ts';
import { announcementJobs } from './features/announcements/jobs.ts';
import { announcementHandlers } from './features/announcements/routes.ts';
import { assessmentFileUses } from './features/assessments/files.ts';
import { assessmentHandlers } from './features/assessments/routes.ts';
import { assetJobs } from './features/assets/jobs.ts';
import { logoUse } from './features/assets/logo.ts';
import { assetHandlers } from './features/assets/routes.ts';
import { attendanceHandlers } from './features/attendance/routes.ts';
import { backgroundUses } from './features/certificates/backgrounds.ts';
import { certificateHandlers } from './features/certificates/routes.ts';
import { coverUse } from './features/courses/cover.ts';
import { commentHandlers } from './features/comments/routes.ts';
import { copyHandlers } from './features/copies/routes.ts';
import { courseHandlers } from './features/courses/routes.ts';
import { deskHandlers } from './features/desk/routes.ts';
import { enrollmentJobs } from './features/enrollments/jobs.ts';
import { enrollmentHandlers } from './features/enrollments/routes.ts';
import { gradingHandlers } from './features/grading/routes.ts';
import { homeHandlers } from './features/home/routes.ts';
import { importHandlers } from './features/imports/routes.ts';
import { institutionHandlers } from './features/institutions/routes.ts';
import { libraryHandlers } from './features/library/routes.ts';
import { liveJobs } from './features/live/jobs.ts';
import { liveHandlers } from './features/live/routes.ts';
import { materialFileUse } from './features/materials/files.ts';
import { materialHandlers } from './features/materials/routes.ts';
import { memberHandlers } from './features/members/routes.ts';
import { messageJobs } from './features/messages/jobs.ts';
import { messageHandlers } from './features/messages/routes.ts';
import { noticeHandlers } from './features/notices/routes.ts';
import { reminderJobs } from './features/reminders/jobs.ts';
import { scheduleHandlers } from './features/schedule/routes.ts';
import { recordingUse } from './features/sessions/recording.ts';
import { progressHandlers } from './features/progress/routes.ts';
import { reportHandlers } from './features/reports/routes.ts';
import { saleHandlers } from './features/sales/routes.ts';
import { sessionHandlers } from './features/sessions/routes.ts';
import { storefrontHandlers } from './features/storefront/routes.ts';
import { submissionFileUses } from './features/submissions/files.ts';
import { submissionJobs } from './features/submissions/jobs.ts';
import { submissionHandlers } from './features/submissions/routes.ts';
import { syllabusJobs } from './features/syllabus/jobs.ts';
import { syllabusHandlers } from './features/syllabus/routes.ts';
import { systemHandlers } from './features/system/routes.ts';
import type { AssetUse, Context } from './platform/context.ts';
import type { AllHandlers } from './platform/http/router.ts';
import type { Job } from './platform/jobs.ts';
import { forgetOldKeys } from './platform/once.ts';
import { forgetEndedLimits } from './platform/rate-limits.ts';

// What the features give to the platform.

export const handlers: AllHandlers = {
  accounts: accountHandlers,
  announcements: announcementHandlers,
  assessments: assessmentHandlers,
  assets: assetHandlers,
  attendance: attendanceHandlers,
  certificates: certificateHandlers,
  comments: commentHandlers,
  copies: copyHandlers,
  courses: courseHandlers,
  desk: deskHandlers,
  enrollments: enrollmentHandlers,
  grading: gradingHandlers,
  home: homeHandlers,
  imports: importHandlers,
  institutions: institutionHandlers,
  library: libraryHandlers,
  live: liveHandlers,
  materials: materialHandlers,
  members: memberHandlers,
  messages: messageHandlers,
  notices: noticeHandlers,
  progress: progressHandlers,
  schedule: scheduleHandlers,
  reports: reportHandlers,
  sales: saleHandlers,
  sessions: sessionHandlers,
  storefront: storefrontHandlers,
  submissions: submissionHandlers,
  syllabus: syllabusHandlers,
  system: systemHandlers,
};

export const jobs: Job<Context>[] = [
  ...accountJobs,
  ...announcementJobs,
  ...assetJobs,
  ...enrollmentJobs,
  ...liveJobs,
  ...reminderJobs,
  ...submissionJobs,
  ...syllabusJobs,
  ...messageJobs,
  { name: 'forget-idempotency-keys', cron: '27 * * * *', run: forgetOldKeys },
  { name: 'forget-ended-rate-limits', cron: '47 * * * *', run: forgetEndedLimits },
];

export const assetUses: AssetUse[] = [
  logoUse,
  materialFileUse,
  coverUse,
  recordingUse,
  ...submissionFileUses,
  ...assessmentFileUses,
  ...backgroundUses,
];
