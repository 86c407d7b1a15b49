import { fireEvent, render, screen } from '@testing-library/react-native'

import { TimeField } from './TimeField'

it("keeps the picker's handlers while the form redraws, and reports to the latest one", () => {
  const [earlier, latest] = [jest.fn(), jest.fn()]
  render(<TimeField value="09:00" onChange={earlier} />)
  fireEvent.press(screen.getByLabelText('Time: 9:00 AM'))
  const { onDismiss, onValueChange } = screen.getByTestId('time-picker').props

  screen.rerender(<TimeField value="09:00" onChange={latest} />)
  expect(screen.getByTestId('time-picker').props.onDismiss).toBe(onDismiss)
  expect(screen.getByTestId('time-picker').props.onValueChange).toBe(onValueChange)
  fireEvent(screen.getByTestId('time-picker'), 'valueChange', {}, new Date('2027-01-15T18:30:00Z'))
  expect([earlier.mock.calls, latest.mock.calls]).toEqual([[], [['18:30']]])
})
