import { randomUUID } from 'node:crypto'

import { runTool } from '@iaa/driver/tools'
import { fireEvent } from '@testing-library/react-native'
import * as Clipboard from 'expo-clipboard'
import { files } from 'expo-file-system'
import * as Haptics from 'expo-haptics'
import { shareAsync } from 'expo-sharing'

import { openApp, press, screen, setOnline, signInAs, typeInto, waitFor } from './support/app'

const historyOf = async ({ api }) =>
  Promise.all((await api('/tool-runs')).items.map(({ id }) => api(`/tool-runs/${id}`)))

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
  notificationAsync: jest.fn(),
}))

const createTool = ({ api }, tool) =>
  api('/tools', {
    method: 'POST',
    body: { name: 'Hooks', instructions: 'Write three hooks.', scopes: ['posts'], ...tool },
  })
const creditsUsed = async ({ api }) => (await api('/usage')).aiCredits.used

it('fills a form from a link, then copies, saves and regenerates its result', async () => {
  const creator = await signInAs()
  openApp('/tools/rate-calculator?deliverable=Story&currency=eur')
  await press('Run')
  await press('Copy result')
  await press('Save')
  await screen.findByRole('button', { name: 'Saved' })
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(expect.stringContaining('€'))
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(2)

  await press('Regenerate')
  await screen.findByRole('button', { name: 'Save' })
  const inputs = { deliverable: 'story', currency: 'EUR' }
  expect(await historyOf(creator)).toMatchObject([
    { inputs, isSaved: false },
    { inputs, isSaved: true },
  ])
  expect(await creditsUsed(creator)).toBe(1)
})

it('unfolds a deal’s form, and checks it with its terms', async () => {
  await signInAs({ plan: 'pro' })
  openApp('/tools/deal-check')
  await press('The offer, field by field')
  await typeInto('Reels', '1')
  await typeInto('Fee', '1')
  fireEvent.press(screen.getByRole('checkbox', { name: 'Unlimited revisions' }))
  await press('Run')
  await screen.findByText(/The fee includes one round of changes/)
})

it('prints a media kit and shares it under its own name', async () => {
  await signInAs({ plan: 'pro' })
  openApp('/tools/media-kit')
  await press('Run')
  await press('Share PDF')
  await waitFor(() => expect(shareAsync).toHaveBeenCalled())
  const [uri, options] = shareAsync.mock.lastCall
  expect([uri, options]).toEqual([expect.stringMatching(/-media-kit\.pdf$/), { mimeType: 'application/pdf' }])
  expect(new TextDecoder().decode(files.get(uri))).toContain('Best posts')
  expect(files.has('printed')).toBe(false)
})

it('shows a bad input beside its field, and retries a failed run for one credit', async () => {
  const creator = await signInAs()
  const when = randomUUID()
  const { id } = await createTool(creator, {
    instructions: `Plan ${when} for {Budget}.`,
    inputs: [{ label: 'Budget', type: 'number' }],
  })
  await creator.api('/simulators/model/control/script', {
    method: 'POST',
    body: [
      { when, failure: 'unauthorized' },
      { when, text: 'A plan.' },
    ],
  })
  openApp(`/tools/${id}`)
  await typeInto('Budget', 'lots')
  await press('Run')
  await screen.findByText('Budget must be a number, such as 12 or 1,200.')

  await typeInto('Budget', '1,200')
  await press('Run')
  await screen.findByText(/No credit was used/)
  await press('Retry')
  await screen.findByText('A plan.')
  expect(await creditsUsed(creator)).toBe(1)
  expect(await historyOf(creator)).toMatchObject([{ status: 'done', inputs: { budget: '1200' } }])
})

it('duplicates a tool, whose inputs can be renamed and reordered, and refuses a name that is taken', async () => {
  const creator = await signInAs()
  const { id } = await createTool(creator, {
    instructions: 'Hooks about {Topic}, please.',
    inputs: [
      { label: 'Topic', type: 'text' },
      { label: 'Count', type: 'number' },
    ],
  })
  openApp(`/tools/${id}/edit`)
  await press('Duplicate')
  await screen.findByDisplayValue('Hooks 2')
  for (const label of ['', 'S', 'Subject']) await typeInto('Label of input 1', label)
  await press('Move input 2 up')
  await press('Insert {Count} in the instructions')

  await typeInto('Name', ' hooks ')
  await press('Save')
  await screen.findByText('You already have a tool called “Hooks”.')
  await typeInto('Name', 'More hooks')
  await press('Save')
  await screen.findByRole('button', { name: 'Run' })
  const copy = (await creator.api('/tools')).items.at(-1)
  expect(await creator.api(`/tools/${copy.id}`)).toMatchObject({
    name: 'More hooks',
    inputs: [{ label: 'Count' }, { label: 'Subject' }],
    custom: { instructions: 'Hooks about {Subject}, please. {Count}' },
  })
})

it('leaves a {Product} alone while "Product price" is typed as a label', async () => {
  const instructions = 'Price {Product} at {Cost}.'
  const { id } = await createTool(await signInAs(), { instructions, inputs: [{ label: 'Cost', type: 'number' }] })
  openApp(`/tools/${id}/edit`)
  for (const label of ['', 'Produc', 'Product', 'Product ', 'Product price']) await typeInto('Label of input 1', label)
  expect(screen.getByDisplayValue('Price {Product} at {Product price}.')).toBeOnTheScreen()
})

it('makes a tool of a follow-up with the question that it follows', async () => {
  await signInAs()
  openApp('/chat/new')
  await typeInto('Message', 'best reel this year')
  await press('Send')
  await screen.findByRole('button', { name: 'Make this a tool' })
  await typeInto('Message', 'and the worst?')
  await press('Send')
  await waitFor(() => expect(screen.getAllByRole('button', { name: 'Make this a tool' })).toHaveLength(2))
  fireEvent.press(screen.getAllByRole('button', { name: 'Make this a tool' })[1])
  await press('Run')
  await press('Open the editor')
  expect(await screen.findByLabelText('Instructions')).toHaveDisplayValue('best reel this year\nand the worst?')
})

it('brings back what was typed after the editor is left, until it is discarded', async () => {
  await createTool(await signInAs())
  openApp('/tools')
  await press('Edit Hooks')
  await typeInto('Instructions', 'Half a thought')
  await press('Back')
  await press('Edit Hooks')
  await screen.findByDisplayValue('Half a thought')
  await press('Discard')
  expect(await screen.findByDisplayValue('Write three hooks.')).toBeOnTheScreen()
})

it('opens a result from History offline, and deletes it once back online', async () => {
  const creator = await signInAs()
  await runTool(creator, 'rate-calculator')
  openApp('/tools/history')
  await screen.findByText('Rate calculator')
  setOnline(false)
  await press(/Rate calculator/)
  expect(await screen.findByRole('button', { name: 'Copy result' })).toBeEnabled()
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()

  setOnline(true)
  await press('Delete result')
  await press('Delete')
  await waitFor(() => expect(screen.getByText('No results yet')).toBeOnTheScreen())
})

it('goes back from Change inputs to the result, and keeps what was typed there', async () => {
  const { id } = await createTool(await signInAs({ account: 'newcomer' }), {
    inputs: [{ label: 'Topic', type: 'text' }],
  })
  const app = openApp(`/tools/${id}`)
  await typeInto('Topic', 'Glazes')
  await press('Run')
  await press(/^Change inputs/)
  await typeInto('Topic', 'Half a thought')
  await press('Back')
  await screen.findByRole('button', { name: 'Regenerate' })

  await press('Back')
  await waitFor(() => expect(app.getPathname()).toBe('/tools'))
  await press(/^Hooks/)
  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen()
})
