// Safari reads the file some time after the click.
const KEEP_MS = 60_000

export async function saveFile(name: string, mimeType: string, contents: ArrayBuffer): Promise<void> {
  const href = URL.createObjectURL(new Blob([contents], { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS)
}
