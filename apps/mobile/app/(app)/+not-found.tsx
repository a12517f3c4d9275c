export { NotFoundScreen as default } from '@/platform/navigation/not-found-screen';
