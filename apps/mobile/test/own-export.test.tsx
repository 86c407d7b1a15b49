import { Buffer } from 'node:buffer'

import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'

import { openApp, press, screen, signInAs, typeInto } from './support/app'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

const CSV = `Post ID,Account username,Publish time,Post type,Likes,Comments
17900000000000011,slow.clay,12/17/2025 18:54,IG image,310,4`

async function choose(row, asset) {
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] })
  await press(row)
}

it("connects the creator's own export from the system's file picker", async () => {
  File.prototype.base64 = async () => Buffer.from(CSV).toString('base64')
  const { api } = await signInAs({ account: null })
  openApp('/connect')
  await press('Use my own export')
  await choose(/Choose the CSV file/, { name: 'film.mov', uri: 'file:///film.mov', size: 30_000_000 })
  await screen.findByText(/up to 20 MB\. Export/)

  await choose(/film\.mov/, { name: 'posts.csv', uri: 'file:///posts.csv', size: CSV.length })
  await press('Read my posts')
  await screen.findByText(/Enter your follower count/)
  await typeInto('Followers', '4,200')
  await press('Read my posts')

  await screen.findByText(/This is a snapshot from your export/)
  expect((await api('/ig/status')).account).toMatchObject({ username: 'slow.clay', followers: 4200 })
})
