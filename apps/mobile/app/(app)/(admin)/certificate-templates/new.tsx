export { TemplateScreen as default } from '@/features/certificates/template-screen';
