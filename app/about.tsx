export { AboutAppScreen as default } from '@/components/settings/information/AboutAppScreen';
