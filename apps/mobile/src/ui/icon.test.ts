import Ionicons from '@expo/vector-icons/Ionicons';
import glyphs from './icon-glyphs.json';

test('each icon has the code that the font gives it', () => {
  expect(Ionicons.glyphMap).toMatchObject(glyphs);
});
