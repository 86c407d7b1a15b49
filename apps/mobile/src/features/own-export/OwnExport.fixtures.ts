import { noop } from 'es-toolkit'

import { defineFixtures } from '@/gallery/fixtures'

import { OwnExportContent } from './OwnExportContent'

const empty = {
  account: null,
  form: { followers: '', biography: '' },
  errors: {},
  isBusy: false,
  onChooseFile: noop,
  onChange: noop,
  onSubmit: noop,
}

export default defineFixtures(OwnExportContent, {
  empty,
  refused: {
    ...empty,
    account: { username: 'slow.clay', isSnapshot: true },
    fileName: 'Follows.csv',
    form: { followers: 'lots', biography: '' },
    errors: { followers: 'Enter your follower count, such as 12,480.' },
    problem: 'This file has daily totals, not posts. Export from Content instead.',
  },
})
