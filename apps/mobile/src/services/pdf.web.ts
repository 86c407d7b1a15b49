const FRAME_ID = 'printed-page'

/** Opens the browser's print dialog, which saves a PDF under the page's title. */
export async function sharePdf(_name: string, html: string): Promise<void> {
  // The last frame stays until now, since some browsers return from print() while they still need it.
  document.getElementById(FRAME_ID)?.remove()
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html, inert: true })
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0'
  await new Promise(resolve => {
    frame.onload = resolve
    document.body.append(frame)
  })
  frame.contentWindow!.print()
}
