export { AssessmentPeopleScreen as default } from '@/features/reports/details/questions/assessment-people-screen';
