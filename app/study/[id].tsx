export { StudySectionScreen as default } from '@/components/analysis/StudySectionScreen';
