export { MyCertificatesScreen as default } from '@/features/certificates/my-certificates-screen';
