export { PracticeScreen as default } from '@/components/guidance/PracticeScreen';
