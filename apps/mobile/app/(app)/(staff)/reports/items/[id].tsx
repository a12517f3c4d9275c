export { ItemReportScreen as default } from '@/features/reports/details/engagement/item-screen';
