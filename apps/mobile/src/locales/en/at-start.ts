export { en as wordsAtStart } from './index';
