export { DivisionsScreen as default } from '@/components/divisions/DivisionsScreen';
