import { setTimeout as sleep } from 'node:timers/promises';

export const MOCK_REPLY = 'Tradition links the Moon with the mind.';
export const MOCK_PARTIAL_REPLY = 'Tradition links the Moon';
export const MOCK_UNICODE_REPLY = 'चन्द्रमा 🌙 Rohiṇī';

const MARKUP_REPLY = [
  '## The Moon',
  'Tradition links it with **the mind** and with *habit*.',
  '1. Notice what calms you.\n2. Write it down.\n   - One line is enough.',
  '<img src="/reply-image.png" onerror="document.title = 1">',
  '![A crescent](/reply-image.png)',
  `https://example.test/${'moon'.repeat(60)}`,
].join('\n\n');

function formatChunk(delta, finishReason = null) {
  const choices = [{ index: 0, delta, finish_reason: finishReason }];
  return `data: ${JSON.stringify({ object: 'chat.completion.chunk', choices })}\n\n`;
}

const formatText = (content) => formatChunk({ content });
const formatEnd = (finishReason) => `${formatChunk({}, finishReason)}data: [DONE]\n\n`;
const ROLE_CHUNK = formatChunk({ role: 'assistant', content: '', refusal: null });
const REASONING_CHUNK = formatChunk({ content: '', reasoning: 'Hmm.' });
const PARTIAL_CHUNKS = ROLE_CHUNK + formatText(MOCK_PARTIAL_REPLY);
const FINAL_CHUNKS = formatText(MOCK_REPLY.slice(MOCK_PARTIAL_REPLY.length)) + formatEnd('stop');

function sendHttpError(response, statusCode, code) {
  const message = `Raw provider error for ${response.req.headers.authorization}`;
  response.writeHead(statusCode, { 'content-type': 'application/json' });
  response.end(JSON.stringify({ error: { message, code } }));
}

async function writeUntilClosed(response, intervalMs, formatFrame) {
  for (let index = 1; !response.destroyed; index++) {
    response.write(formatFrame(index));
    await sleep(intervalMs);
  }
}

/** Each script answers one request. The response starts as a 200 event stream. */
export const PROVIDER_SCRIPTS = {
  reply: (response) => response.end(PARTIAL_CHUNKS + FINAL_CHUNKS),
  markup: (response) => response.end(formatText(MARKUP_REPLY) + formatEnd('stop')),
  length: (response) => response.end(PARTIAL_CHUNKS + formatEnd('length')),
  refusal: (response) => response.end(formatChunk({ refusal: 'I cannot.' }) + formatEnd('stop')),
  'content-filter': (response) => response.end(PARTIAL_CHUNKS + formatEnd('content_filter')),
  'gemini-filter': (response) =>
    response.end(PARTIAL_CHUNKS + formatEnd('content_filter: PROHIBITED_CONTENT')),
  'azure-filter': (response) => sendHttpError(response, 400, 'content_filter'),
  'stream-filter': (response) =>
    response.end(`${PARTIAL_CHUNKS}data: {"error":{"code":"content_filter"}}\n\n`),
  'unknown-finish-reason': (response) => response.end(PARTIAL_CHUNKS + formatEnd('other')),
  empty: (response) => response.end(ROLE_CHUNK + formatEnd('stop')),
  whitespace: (response) => response.end(formatText('\n\n') + formatEnd('stop')),
  'no-finish-reason': (response) => response.end(`${PARTIAL_CHUNKS}data: [DONE]\n\n`),
  'early-end': (response) => response.end(PARTIAL_CHUNKS),
  'stream-error': (response) =>
    response.end(`${PARTIAL_CHUNKS}data: {"error":{"message":"Raw provider error"}}\n\n`),
  'finish-error': (response) => response.end(PARTIAL_CHUNKS + formatEnd('error')),
  'invalid-json': (response) => response.end(`${PARTIAL_CHUNKS}data: Raw provider error\n\n`),
  disconnect: (response) => response.write(PARTIAL_CHUNKS, () => response.destroy()),
  html: (response) =>
    response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Raw provider error</h1>'),
  redirect: (response) => response.writeHead(307, { location: response.req.url }).end(),
  'http-400': (response) => sendHttpError(response, 400, 'unsupported_parameter'),
  'html-400': (response) => response.writeHead(400).end('<h1>Raw provider error</h1>'),
  'http-401': (response) => sendHttpError(response, 401),
  'http-429': (response) => sendHttpError(response, 429),
  'http-500': (response) => sendHttpError(response, 500),
  'no-response': () => {},
  stall: (response) => response.write(PARTIAL_CHUNKS),
  'only-keep-alive': (response) => writeUntilClosed(response, 50, () => ': keep-alive\n\n'),
  'only-newlines': (response) => writeUntilClosed(response, 50, () => formatText('\n')),
  'only-reasoning': (response) => writeUntilClosed(response, 50, () => REASONING_CHUNK),
  // Like Ollama, it reasons unless `reasoning_effort` is `none`. Reasoning takes 2,000 tokens.
  'thinking-model': (response, { reasoning_effort: effort, max_tokens: maxTokens }) =>
    response.end(
      effort === 'none' || maxTokens > 2000
        ? PARTIAL_CHUNKS + FINAL_CHUNKS
        : REASONING_CHUNK + formatEnd('length'),
    ),
  'keep-alive': (response) =>
    response.end(`: ping\n\n${PARTIAL_CHUNKS}: ping\r\n\r\n${FINAL_CHUNKS}`),
  reasoning: (response) =>
    response.end(formatChunk({ reasoning_content: 'Hmm.' }) + PARTIAL_CHUNKS + FINAL_CHUNKS),
  endless: (response) =>
    writeUntilClosed(response, 150, (index) => formatText(`Line ${index}.\n\n`)),
  oversized: (response) => writeUntilClosed(response, 1, () => formatText('x'.repeat(3000))),

  async 'split-characters'(response) {
    for (const byte of Buffer.from(formatText(MOCK_UNICODE_REPLY))) {
      response.write(Buffer.of(byte));
      await sleep(1);
    }
    response.end(formatEnd('stop'));
  },

  async slow(response) {
    for (let index = 0; index < 20; index++) {
      response.write(formatText('word '));
      await sleep(100);
    }
    response.end(formatEnd('stop'));
  },
};
