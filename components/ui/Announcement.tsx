import { useAnnouncement } from './use-announcement';

/** Speaks `message` when it appears or changes, without displaying it. */
export function Announcement({ message }: { message: string | undefined }): null {
  useAnnouncement(message);
  return null;
}
