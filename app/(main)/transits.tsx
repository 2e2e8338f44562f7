export { TransitsScreen as default } from '@/components/transits/TransitsScreen';
