export { MainFrame as default } from '@/components/navigation/MainFrame';
