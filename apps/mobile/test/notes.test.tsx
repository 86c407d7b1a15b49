import { fireEvent, openApp, press, screen, signInAs, typeInto, waitFor } from './support/app'

const notesOf = async ({ api }) => (await api('/notes')).items

it('adds a goal, asks before new words keep its old detail, and deletes it', async () => {
  const creator = await signInAs({ account: 'newcomer' })
  openApp('/settings')
  await press(/^About me/)
  await press('Add a note')
  await typeInto('Note', 'Reach 20k by June')
  await press('Goal', 'radio')
  await press('Save')
  await screen.findByText(/whole number of followers/)
  await typeInto('Followers', '20k')
  await press(/^By \(optional\)/)
  fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date('2027-06-01T12:00:00Z'))
  await press('Save')
  await press(/Goal: 20,000 followers by Jun 1, 2027/)

  await typeInto('Note', 'Reach 30k by June')
  await press('Save')
  await press('Change it')
  expect(await notesOf(creator)).toMatchObject([{ text: 'Reach 20k by June' }])
  await typeInto('Followers', '30.000')
  await press('Save')
  await press(/Goal: 30,000 followers/)
  expect(await notesOf(creator)).toMatchObject([{ text: 'Reach 30k by June', detail: { followers: 30_000 } }])

  await press('Delete note')
  await press('Delete')
  await screen.findByText('Tell the assistant about you')
  await waitFor(async () => expect(await notesOf(creator)).toEqual([]))
})
