import { fireEvent, openApp, press, screen, setOnline, signInAs, typeInto, waitFor } from './support/app'

it("saves a weekly automation with the system's time picker, and switches it off", async () => {
  const { api } = await signInAs({ plan: 'pro', account: 'newcomer' })
  const saved = async () => (await api('/automations')).custom
  openApp('/automations')
  await press('New automation')
  await press('Best post of the week', 'radio')
  await typeInto('Name', 'Monday best')
  await press('Time: 9:00 AM')
  fireEvent(screen.getByTestId('time-picker'), 'valueChange', {}, new Date('2027-01-15T18:30:00Z'))
  expect(await screen.findByText('Every Monday at 6:30 PM')).toBeTruthy()
  expect(await screen.findByText(/of your 100 runs/)).toBeTruthy()

  setOnline(false)
  expect(await screen.findByRole('button', { name: 'Save', disabled: true })).toBeTruthy()
  setOnline(true)
  await press('Save')
  fireEvent(await screen.findByLabelText('Monday best'), 'valueChange', false)
  await waitFor(async () =>
    expect(await saved()).toMatchObject([
      { name: 'Monday best', trigger: { type: 'weekly', weekday: 1, time: '18:30' }, state: 'off' },
    ]),
  )
  expect(await screen.findByText('Paused')).toBeTruthy()
})

it('runs the briefing once for a double tap, marks it as read, and takes its idea into chat', async () => {
  // With nothing posted yet, today is a day to post.
  const profile = { id: '17841509990000001', username: 'blank.page', followers: 20, follows: 5 }
  const { api } = await signInAs({ account: { asOf: '2027-01-01T00:00:00Z', timeZone: 'UTC', profile, posts: [] } })
  openApp('/automations')
  await press(/^Daily briefing/)
  const runNow = await screen.findByRole('button', { name: 'Run now' })
  fireEvent.press(runNow)
  fireEvent.press(runNow)
  expect(await screen.findAllByText('Done · Started by you · Counted as a run')).toHaveLength(1)
  expect(screen.getByRole('button', { name: 'Ask about this' })).toBeTruthy()
  await waitFor(async () => expect((await api('/inbox')).items).toMatchObject([{ isRead: true }]))

  await press('Work on this')
  expect(await screen.findByDisplayValue(/^Write a shot list and a caption for this idea/)).toBeTruthy()
})
