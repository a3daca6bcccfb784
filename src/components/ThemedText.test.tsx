import { render, screen } from '@testing-library/react-native';

import { ThemedText } from './ThemedText';

it.each([
  ['9:30 AM · 45 min', '9:30\u00a0AM · 45\u00a0min'],
  ['2 h · 5 km', '2\u00a0h · 5\u00a0km'],
  ['3 more visits', '3 more visits'],
])('keeps each number in "%s" on one line with its unit', (text, expected) => {
  render(<ThemedText>{text}</ThemedText>);

  expect(screen.getByText(text).children).toEqual([expected]);
});
