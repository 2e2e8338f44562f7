export { StudyIndexScreen as default } from '@/components/analysis/StudyIndexScreen';
