import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { resetChat } from '@/lib/features/chat/reset-chat';
import { BackendError } from '@/lib/platform/services/backend';
import { buildConversation, buildMessage, buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';
import { createScriptedChat } from '@/test/support/scripted-chat';

const conversation = buildConversation();
const question = buildMessage({ conversationId: conversation.id });
const reply = buildMessage({
  conversationId: conversation.id,
  role: 'assistant',
  text: 'A **lunar** mansion.',
  createdAt: '2027-01-01T00:00:00.001Z',
});
const records = { conversation: [conversation], message: [question, reply] };
const replyUrl = `/chat?conversation=${conversation.id}&message=${reply.id}`;

afterEach(() => act(resetChat));

async function renderChat({
  url = '/chat',
  chat = createScriptedChat(),
  services,
  ...options
} = {}) {
  return renderApp(url, { ...options, services: { chat, ...services } });
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}

async function submitMessage(text) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await pressButton('Send message');
}

async function sendFirstMessage(chat) {
  await submitMessage('What is Rahu?');
  await pressButton('Send');
  await screen.findByText('Waiting for the reply…');
  return chat.streams[0];
}

test('acceptance check 7: offline, chat is unavailable and cannot send', async () => {
  const connectivity = { subscribe: (listener) => listener(false) };
  await renderChat({ url: '/chat?draft=Hello', services: { connectivity } });

  expect(await screen.findByText('AI chat is unavailable: Needs a connection.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
});

test.each([
  ['No AI provider is set up', async () => ({ available: false, reason: 'no_provider' })],
  ['The server’s daily limit', async () => ({ available: false, reason: 'server_limit' })],
  ['This version of the app has no server', () => Promise.reject(new BackendError('unconfigured'))],
  ['Needs a connection. The server', () => Promise.reject(new BackendError('unreachable'))],
])('unavailable reason: %s', async (reason, getStatus) => {
  await renderChat({ chat: { getStatus } });

  expect(await screen.findByText(new RegExp(`^AI chat is unavailable: ${reason}`))).toBeVisible();
});

test('chat becomes unavailable after the 20th message of the day', async () => {
  const settings = { aiDailyCount: 19, aiCountDate: '2027-01-08' };
  const { chat } = await renderChat({ settings });
  jest.setSystemTime(new Date(2027, 0, 8, 12));
  const stream = await sendFirstMessage(chat);

  act(() => stream.emitText('A lunar node.'));
  stream.finishReply();

  expect(await screen.findByText(/unavailable: You have used today’s 20 messages/)).toBeVisible();
});

test('acceptance check 8: a provider error fails the message and shows no reply', async () => {
  const { chat } = await renderChat();
  const stream = await sendFirstMessage(chat);
  act(() => stream.emitText('A lunar'));
  await screen.findByText('A lunar');

  stream.failReply('provider_error');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.getByText('Message failed. The provider returned an error.')).toBeVisible();
  expect(screen.queryByText('A lunar')).toBeNull();
});

test('acceptance check 9: a stopped reply keeps its text and can be saved', async () => {
  const { chat } = await renderChat();
  const stream = await sendFirstMessage(chat);
  act(() => stream.emitText('A lunar'));

  await pressButton('Stop');
  await screen.findByText('stopped');
  await pressButton('Save What is Rahu?');
  act(() => router.navigate('/saved'));
  fireEvent.press(await screen.findByRole('tab', { name: 'AI' }));

  expect(await screen.findByText('A lunar')).toBeVisible();
});

test('Stop is disabled at first, so a double tap on Send cannot stop the reply', async () => {
  await renderChat();
  await submitMessage('What is Rahu?');
  await pressButton('Send');

  expect(await screen.findByRole('button', { name: 'Stop' })).toBeDisabled();
});

test('Cancel on the review sheet sends nothing and keeps the draft', async () => {
  const { chat } = await renderChat();
  await submitMessage('What is Rahu?');

  await pressButton('Cancel');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('What is Rahu?');
  expect(chat.streams).toEqual([]);
});

test('the summary on the review sheet is the one that is sent', async () => {
  const { chat } = await renderChat({
    records: { profile: [buildProfile()] },
    settings: { attachChart: true },
  });
  await screen.findByText('Chart attached');
  await submitMessage('What is Rahu?');
  const displayedSummary = (await screen.findByText(/^Ascendant: Gemini/)).props.children;

  await pressButton('Send');

  await waitFor(() => expect(chat.streams[0].request.chartContext).toBe(displayedSummary));
});

test('a message over the limit is kept and cannot be sent', async () => {
  await renderChat();
  await screen.findByText(/^Connected/);

  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(2001));

  expect(screen.getByText('Shorten your message to 2000 characters. It has 2001.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
});

test('a draft link adds to typed text, also when it is opened a second time', async () => {
  await renderChat({ url: '/chat?draft=Linked' });
  fireEvent.changeText(await screen.findByDisplayValue('Linked'), 'Typed');

  act(() => router.navigate('/saved'));
  act(() => router.navigate('/chat?draft=Linked'));

  expect(await screen.findByDisplayValue('Typed\n\nLinked')).toBeVisible();
});

test('a link to a deleted conversation says so', async () => {
  await renderChat({ url: replyUrl });

  expect(await screen.findByText(/^That conversation is no longer here/)).toBeVisible();
});

test('Copy writes the reply without Markdown syntax', async () => {
  const { clipboard } = await renderChat({ url: replyUrl, records });

  await pressButton('Copy');
  await screen.findByText('Copied');

  expect(clipboard.copyText).toHaveBeenCalledWith('A lunar mansion.');
});

test('Report sends only that reply, after a confirmation', async () => {
  const { chat } = await renderChat({ url: replyUrl, records });
  await pressButton('Report');
  expect(chat.reportReply).not.toHaveBeenCalled();

  await pressButton('Send report');
  await screen.findByText('Reported');

  const expectedReport = { text: reply.text, provider: 'Test provider', model: 'test-model' };
  expect(chat.reportReply.mock.calls).toEqual([[expectedReport]]);
});
