export { PurchasesScreen as default } from '@/features/sales/purchases-screen';
