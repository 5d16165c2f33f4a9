import { html } from './html';

describe('html', () => {
  it('escapes a tag in an interpolated string', () => {
    expect(html`<p>${'<script>'}</p>`.markup).toBe('<p>&lt;script&gt;</p>');
  });

  it('escapes the ampersand of an entity', () => {
    expect(html`<p>${'&amp;'}</p>`.markup).toBe('<p>&amp;amp;</p>');
  });

  it('escapes the quotes that would end an attribute', () => {
    expect(html`<p title="${`"'`}"></p>`.markup).toBe('<p title="&quot;&#39;"></p>');
  });

  it('escapes the text of a nested template once', () => {
    expect(html`<p>${html`<em>${'&'}</em>`}</p>`.markup).toBe('<p><em>&amp;</em></p>');
  });

  it('serializes each item of an array, without a separator', () => {
    expect(html`<p>${['<', html`<br />`, '>']}</p>`.markup).toBe('<p>&lt;<br />&gt;</p>');
  });

  it('renders nothing for false', () => {
    expect(html`<p>${false}</p>`.markup).toBe('<p></p>');
  });

  it('renders the number 0', () => {
    expect(html`<p>${0}</p>`.markup).toBe('<p>0</p>');
  });
});
