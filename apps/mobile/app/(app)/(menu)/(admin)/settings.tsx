export { SettingsScreen as default } from '@/features/institutions/settings-screen';
