import { expect, it } from 'vitest'

import { isPictureLink } from './thumbnails.ts'

it.each([
  ['https://scontent-lhr8-1.cdninstagram.com/v/a.jpg?oe=6B400000', true],
  ['https://scontent.xx.fbcdn.net/v/a.jpg', true],
  ['http://scontent.xx.fbcdn.net/v/a.jpg', false],
  ['https://scontent.xx.fbcdn.net:8443/v/a.jpg', false],
  ['https://x.fbcdn.net.pictures.example/a.jpg', false],
  ['https://x.fbcdn.net@pictures.example/a.jpg', false],
  ['not a link', false],
])('in live mode, %s is a picture link: %s', (link, isAllowed) => {
  expect(isPictureLink({ simulatorsUrl: null }, link)).toBe(isAllowed)
})
