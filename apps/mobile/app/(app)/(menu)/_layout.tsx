export { MenuScreens as default } from '@/platform/navigation/navigators';
