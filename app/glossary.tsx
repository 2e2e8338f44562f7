export { GlossaryScreen as default } from '@/components/learn/GlossaryScreen';
