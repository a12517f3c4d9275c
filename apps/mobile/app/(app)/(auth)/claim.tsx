export { ClaimScreen as default } from '@/features/accounts/claim-screen';
