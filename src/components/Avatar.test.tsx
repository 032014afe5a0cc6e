import { render, screen } from '@testing-library/react-native'

import { Avatar } from './Avatar'

test.each([
  ['TSV Auental 1904', 'TA'],
  ['Müller & Söhne', 'MS'],
  ['  şahin łukasz', 'ŞŁ'],
  ['A\u0308rztekammer', 'Ä'],
])('shows the initials of %j as %s', (name, expectedInitials) => {
  render(<Avatar name={name} category="other" />)

  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen()
})
