export { PassageScreen as default } from '@/components/for-you/PassageScreen';
