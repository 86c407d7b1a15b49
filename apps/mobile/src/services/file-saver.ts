import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { onSessionEnd } from '@/lib/session'

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared')

// Not right after sharing: on Android the receiving app may read the file later.
onSessionEnd(() => {
  const folder = sharedFolder()
  if (folder.exists) folder.delete()
})

/** Offers a file in the system's share sheet. */
export async function saveFile(name: string, mimeType: string, contents: ArrayBuffer): Promise<void> {
  const file = new File(sharedFolder(), name)
  file.create({ intermediates: true, overwrite: true })
  file.write(new Uint8Array(contents))
  await shareAsync(file.uri, { mimeType })
}
