import { en } from '@/locales/en';
import { i18n } from './i18n';

// The web starts with only the first screens' words. `lazyCode` imports this for the others.
i18n.addResourceBundle('en', 'translation', en);
