export { PrivacyNoticeScreen as default } from '@/components/settings/information/PrivacyNoticeScreen';
