import { later } from './en/later';
import { addTexts } from './i18n';

addTexts('en', later);
