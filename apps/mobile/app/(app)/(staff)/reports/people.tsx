export { BehindScreen as default } from '@/features/reports/behind/behind-screen';
