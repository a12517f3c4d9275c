export { CatalogueScreen as default } from '@/features/courses/catalogue-screen';
