import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';

import { MarkdownInput } from './markdown-field';
import { markdownFormats } from './markdown-formats';
import { renderInKit } from './testing/render-in-kit';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

/** Braces stand for the selection. */
it.each([
  ['bold', 'a {word }here', 'a **{word}** here'],
  ['bold', 'a **{word}** here', 'a {word} here'],
  ['italic', 'a {}', 'a _{}_'],
  ['heading', 'one\ntw{}o', 'one\n## two{}'],
  ['bullets', '{one\n- two\n}three', '- one\n- two{}\nthree'],
  ['bullets', '- o{ne\n- t}wo', 'one\ntwo{}'],
  ['link', 'see {this}', 'see [this]({https://})'],
])('%s makes %j into %j', (format, before, after) => {
  const { text, start, end } = markdownFormats[format]({
    text: before.replace(/[{}]/g, ''),
    start: before.indexOf('{'),
    end: before.indexOf('}') - 1,
  });
  expect(`${text.slice(0, start)}{${text.slice(start, end)}}${text.slice(end)}`).toBe(after);
});

function Notes() {
  const [text, setText] = useState('Read [this](https://example.org)');
  return <MarkdownInput label="Notes" value={text} onChange={setText} />;
}

it('formats the selection, and shows the result with links that open in the app', () => {
  renderInKit(<Notes />);
  fireEvent(screen.getByLabelText('Notes'), 'selectionChange', {
    nativeEvent: { selection: { start: 0, end: 4 } },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Bold' }));
  fireEvent.press(screen.getByRole('button', { name: 'Show formatted' }));

  expect(screen.getByText('Read')).toHaveStyle({ fontWeight: '700' });
  fireEvent.press(screen.getByRole('link', { name: 'this' }));
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org');
});
