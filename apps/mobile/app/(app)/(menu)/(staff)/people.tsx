export { PeopleScreen as default } from '@/features/members/people-screen';
