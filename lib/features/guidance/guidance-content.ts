import type { Content } from '@/content/languages';

import type { GuidanceTopicId } from './guidance-params';

export type GuidanceTopic = Content['guidance']['topics'][GuidanceTopicId];
export type LinkedHouse = GuidanceTopic['houses'][number];
export type PeriodNotes = Content['guidance']['periodNotes'][GuidanceTopicId];
export type Practices = Content['guidance']['practices'];
