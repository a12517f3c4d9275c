export { AssessmentReportScreen as default } from '@/features/reports/details/questions/assessment-screen';
