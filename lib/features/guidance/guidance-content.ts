import practices from '@/content/en/guidance/practices.json';
import topics from '@/content/en/guidance/topics.json';

import type { GuidanceTopicId } from './guidance-params';

export interface LinkedHouse {
  house: number;
  meaning: string;
}

export interface GuidanceTopic {
  introduction: string;
  houses: LinkedHouse[];
  prompts: string[];
}

export type Practices = typeof practices;

export const GUIDANCE_TOPICS: Record<GuidanceTopicId, GuidanceTopic> = topics;
export const PRACTICES: Practices = practices;
