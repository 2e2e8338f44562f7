export { ProfileListScreen as default } from '@/components/profiles/ProfileListScreen';
