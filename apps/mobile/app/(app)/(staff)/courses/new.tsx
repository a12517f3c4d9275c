export { NewCourseScreen as default } from '@/features/courses/new-course-screen';
