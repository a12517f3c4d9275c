export { AuthStack as default } from '@/platform/navigation/navigators';
