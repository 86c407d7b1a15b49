import type { DocumentPickerAsset } from 'expo-document-picker'

export function readAsBase64({ file }: DocumentPickerAsset): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '')
    reader.onerror = () => reject(new Error("That file couldn't be read. Please choose it again."))
    reader.readAsDataURL(file!)
  })
}
