export { AppStack as default } from '@/platform/navigation/navigators';
