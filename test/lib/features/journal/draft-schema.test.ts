import { parseDraft } from '@/lib/features/journal/draft-schema';
import { createAnswerDraft, createEventDraft } from '@/lib/features/journal/entry-draft';
import { locale } from '@/test/support/locale';
import { buildAnswer, buildProfile } from '@/test/support/records';

const profile = buildProfile();

function parseAnswer(text) {
  return parseDraft({ ...createAnswerDraft(buildAnswer()), text }, null, locale);
}

function parseEvent(date, overrides) {
  const draft = { ...createEventDraft(profile.id, date), title: 'Moved', ...overrides };
  return parseDraft(draft, profile, locale);
}

test('an answer of 10,000 characters is accepted without its surrounding whitespace', () => {
  const text = 'a'.repeat(10_000);

  expect(parseAnswer(` ${text}\n`).fields.text).toBe(text);
});

test('a longer answer is rejected with its length and the limit', () => {
  expect(parseAnswer('a'.repeat(10_001))).toEqual({
    fields: null,
    errors: { text: 'This has 10,001 characters. Shorten it to 10,000 or fewer.' },
  });
});

test('an emoji counts as one character in the reported length', () => {
  expect(parseAnswer('🌙'.repeat(10_001)).errors.text).toContain('10,001');
});

test('a blank answer is rejected', () => {
  expect(parseAnswer(' \n').errors).toEqual({ text: 'Write something before you save.' });
});

test('an empty event reports both its title and its date', () => {
  expect(parseEvent(undefined, { title: '' }).errors).toEqual({
    title: 'Say in a few words what happened.',
    date: 'Enter the day, month and year.',
  });
});

test.each(['1990-06-15', '2100-12-31'])('an event on %s is accepted', (date) => {
  expect(parseEvent(date).fields).toMatchObject({ date });
});

test('an event before the birth is rejected', () => {
  expect(parseEvent('1990-06-14').errors).toEqual({
    date: 'That is before Asha was born. Enter a date from 15 June 1990 onwards.',
  });
});

test('a date can be typed in Devanagari digits', () => {
  const date = { day: '१२', month: '3', year: '२०१५' };

  expect(parseEvent(undefined, { date }).fields.date).toBe('2015-03-12');
});
