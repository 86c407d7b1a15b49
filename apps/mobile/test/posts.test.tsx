import { fireEvent, openApp, press, screen, signInAs, typeInto, waitFor } from './support/app'

it('gives a post a subject, finds it by that subject, and opens a chat about it', async () => {
  const { api } = await signInAs({ account: 'newcomer' })
  const [first, second] = (await api('/posts')).items
  const tileOf = ({ excerpt, postedOn }) => new RegExp(`^${excerpt.slice(0, 12).replace(/\W/g, '.')}.*${postedOn}`)
  openApp('/posts')
  await press(tileOf(second))
  await press(/^Subject/)
  await typeInto('New subject', 'Sunrise walks')
  await press('Save')
  await screen.findByRole('button', { name: /Sunrise walks/ })
  fireEvent(await screen.findByLabelText('Sponsored'), 'valueChange', true)
  await waitFor(async () =>
    expect((await api(`/posts/${second.id}`)).labels).toMatchObject({ subject: 'Sunrise walks', isSponsored: true }),
  )

  await press('Back')
  await press('Subject: All subjects')
  await press('Sunrise walks', 'radio')
  await screen.findByRole('button', { name: tileOf(second) })
  expect(screen.queryByRole('button', { name: tileOf(first) })).toBeNull()
  await press(tileOf(second))
  await press('Ask about this')
  await screen.findByText(/^That \w+, .* went up on/)
})
