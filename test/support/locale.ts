import { createLocale } from '@/lib/platform/i18n/locale';

export const locale = createLocale('en', 'english');
