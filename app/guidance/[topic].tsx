export { GuidanceTopicScreen as default } from '@/components/guidance/GuidanceTopicScreen';
