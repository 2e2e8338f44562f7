import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { TAB_ROLE } from '@/components/ui/tab-roles';
import { resetChat } from '@/lib/features/chat/reset-chat';
import { BackendError } from '@/lib/platform/services/backend';
import {
  buildAnswer,
  buildConversation,
  buildLifeEvent,
  buildMessage,
  buildProfile,
} from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';
import { createScriptedChat, TEST_CONNECTION } from '@/test/support/scripted-chat';

const conversation = buildConversation();
const question = buildMessage({ conversationId: conversation.id });
const reply = buildMessage({
  conversationId: conversation.id,
  role: 'assistant',
  text: 'A **lunar** mansion.',
  model: 'earlier-model',
  truncated: true,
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
  [
    'This server offers it only with an account',
    async () => ({ available: false, reason: 'account_required' }),
  ],
  ['This version of the app has no server', () => Promise.reject(new BackendError('unconfigured'))],
  ['Needs a connection. The server', () => Promise.reject(new BackendError('unreachable'))],
])('unavailable reason: %s', async (reason, getStatus) => {
  await renderChat({ chat: { getStatus } });

  expect(await screen.findByText(new RegExp(`^AI chat is unavailable: ${reason}`))).toBeVisible();
});

describe("at the server's daily limit", () => {
  async function renderAtLimit(isOpenToAccounts) {
    const status = { available: false, reason: 'server_limit', retryAfterSeconds: 600 };
    const services = await renderChat({
      chat: createScriptedChat({ ...status, isOpenToAccounts }),
    });
    await screen.findByText(/daily limit.* \d\d:\d\d/);
    return services;
  }

  test('no count is shown', async () => {
    await renderAtLimit(false);

    expect(screen.queryByText(/left today/)).toBeNull();
  });

  test.each([true, false])('Sign in is offered only if it helps: %s', async (isOpenToAccounts) => {
    await renderAtLimit(isOpenToAccounts);

    expect(screen.queryByRole('button', { name: 'Sign in' }) !== null).toBe(isOpenToAccounts);
  });

  test('chat becomes available when the limit resets', async () => {
    const { chat } = await renderAtLimit(false);
    chat.getStatus.mockResolvedValue(TEST_CONNECTION);

    await act(() => jest.advanceTimersByTimeAsync(600_000));

    expect(await screen.findByText(/^Connected/)).toBeVisible();
  });
});

test("the count is the server's when that is lower than the device's", async () => {
  await renderChat({ chat: createScriptedChat({ ...TEST_CONNECTION, remainingCount: 2 }) });

  expect(await screen.findByText('2 messages left today')).toBeVisible();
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
  fireEvent.press(await screen.findByRole(TAB_ROLE, { name: 'AI' }));

  expect(await screen.findByText('A lunar')).toBeVisible();
});

test('a question that was stopped before any text can be retried', async () => {
  const { chat } = await renderChat();
  await sendFirstMessage(chat);
  await pressButton('Stop');

  await pressButton('Retry');

  await waitFor(() => expect(chat.streams[1].request.text).toBe('What is Rahu?'));
});

test('a stored refusal shows the note on finding help, and no reply', async () => {
  const message = [{ ...question, status: 'failed', failureReason: 'refused' }];
  await renderChat({ url: replyUrl, records: { ...records, message } });

  expect(await screen.findByText(/A note from Taravali: .* crisis helpline/)).toBeVisible();
  expect(screen.queryByText('AI')).toBeNull();
});

test('the first review sheet says that continuing sends the history', async () => {
  await renderChat();
  await submitMessage('What is Rahu?');

  expect(await screen.findByText(/Recent messages are sent again with each new one/)).toBeVisible();
});

test('the screen and the review sheet name the owner of the chart', async () => {
  await renderChat({ records: { profile: [buildProfile()] }, settings: { attachChart: true } });
  await screen.findByText('About Asha’s chart');
  await submitMessage('What is Rahu?');

  expect(await screen.findByText('Asha (name not sent)')).toBeVisible();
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
  const displayedSummary = (await screen.findByText(/^At birth:\sAscendant: Gemini/)).props
    .children;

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

test('a draft link replaces the previous one', async () => {
  await renderChat({ url: '/chat?draft=First' });
  await screen.findByDisplayValue('First');

  act(() => router.navigate('/chat?draft=Second'));

  expect(await screen.findByDisplayValue('Second')).toBeVisible();
});

test('a draft link starts a new conversation', async () => {
  await renderChat({ url: replyUrl, records });
  await screen.findByText(question.text);

  act(() => router.navigate('/chat?draft=Linked'));

  expect(await screen.findByText('What are you curious about?')).toBeVisible();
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

  const expectedReport = { text: reply.text, provider: 'Test provider', model: 'earlier-model' };
  expect(chat.reportReply.mock.calls).toEqual([[null, expectedReport]]);
});

test('a reported reply stays marked when its conversation is reopened', async () => {
  await renderChat({ url: replyUrl, records });
  await pressButton('Report');
  await pressButton('Send report');
  await pressButton('New conversation');

  act(() => router.navigate(replyUrl));

  expect(await screen.findByRole('button', { name: 'Reported' })).toBeDisabled();
});

test('a truncated reply is marked in Saved', async () => {
  await renderChat({ url: replyUrl, records });
  await pressButton('Save About the Moon');
  await pressButton('New conversation');

  act(() => router.navigate('/saved'));

  expect(await screen.findByText('cut short')).toBeVisible();
});

test('a request with the chart attached contains no journal text', async () => {
  const profile = buildProfile();
  const entry = { title: 'Private title', text: 'Private text' };
  const { chat } = await renderChat({
    settings: { attachChart: true },
    records: {
      profile: [profile],
      answer: [buildAnswer(entry)],
      lifeEvent: [buildLifeEvent({ ...entry, profileId: profile.id })],
    },
  });

  const { request } = await sendFirstMessage(chat);

  expect(JSON.stringify(request)).toContain('Gemini');
  expect(JSON.stringify(request)).not.toContain('Private');
});
