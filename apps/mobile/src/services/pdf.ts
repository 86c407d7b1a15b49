import { File } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'

import { saveFile } from './file-saver'

/** In points. */
const A4 = { width: 595, height: 842 }

/** Prints a page with the phone's own fonts, and offers the PDF in the share sheet. */
export async function sharePdf(name: string, html: string): Promise<void> {
  const printed = new File((await printToFileAsync({ html, ...A4 })).uri)
  const contents = await printed.arrayBuffer()
  printed.delete()
  await saveFile(name, 'application/pdf', contents)
}
