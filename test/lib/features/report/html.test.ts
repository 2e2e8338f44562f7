import { html } from '@/lib/features/report/html';

test('an interpolated string is escaped', () => {
  expect(html`<p>${`<b>&"x'`}</p>`.markup).toBe('<p>&#60;b&#62;&#38;&#34;x&#39;</p>');
});

test('a nested template is not escaped twice', () => {
  expect(html`<p>${html`<i>${'&'}</i>`}</p>`.markup).toBe('<p><i>&#38;</i></p>');
});

test('strings inside an array are escaped', () => {
  expect(html`<p>${['<', html`<br />`]}</p>`.markup).toBe('<p>&#60;<br /></p>');
});

test('null and false render nothing', () => {
  expect(html`<p>${null}${false}</p>`.markup).toBe('<p></p>');
});
