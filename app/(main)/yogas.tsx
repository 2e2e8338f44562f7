export { YogasScreen as default } from '@/components/yogas/YogasScreen';
