export { StartRedirect as default } from '@/components/navigation/StartRedirect';
