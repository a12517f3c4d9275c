export { HomeworkScreen as default } from '@/features/submissions/list/homework-screen';
