export { MyCoursesScreen as default } from '@/features/courses/my-courses-screen';
