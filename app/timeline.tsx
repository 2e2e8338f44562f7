export { LifeTimelineScreen as default } from '@/components/life-timeline/LifeTimelineScreen';
