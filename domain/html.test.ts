import { expect, test } from 'vitest';
import { html } from './html';

test('values stay text', () => {
  const name = `<b>"A" & 'B'`;
  expect(String(html`${name}`)).toBe('&#60;b&#62;&#34;A&#34; &#38; &#39;B&#39;');
});

test('templates nest, and only zero of the empty values is shown', () => {
  const items = ['<', 0, null, false].map((value) => html`<i>${value}</i>`);
  expect(String(html`<p>${items}</p>`)).toBe('<p><i>&#60;</i><i>0</i><i></i><i></i></p>');
});
