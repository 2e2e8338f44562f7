import { useChat } from './chat-store';
import { stopActiveReply, useSending } from './sending-store';

/** Aborts a running reply and clears the draft and chat state. Nothing is written afterwards. */
export async function resetChat(): Promise<void> {
  await stopActiveReply();
  useSending.setState(useSending.getInitialState());
  await useChat.setState(useChat.getInitialState());
}
