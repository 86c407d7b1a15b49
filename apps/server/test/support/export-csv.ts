import Papa from 'papaparse'

/** A row of Meta Business Suite's export of posts. Each number is another post. */
export function exportRow(number: number, changes = {}): Record<string, string> {
  return {
    'Post ID': `179${String(number * 7919 + 13).padStart(14, '0')}`,
    'Account ID': '17841400000000777',
    'Account username': 'slow.clay',
    'Account name': 'Slow Clay',
    'Description': `Glaze test ${number}; "tenmoku", café 🏺\n\n#pottery`,
    'Duration (sec)': '0',
    'Publish time': `12/${String((number % 28) + 1).padStart(2, '0')}/2026 18:54`,
    'Permalink': `https://www.instagram.com/p/Clay${number}/`,
    'Post type': 'IG image',
    'Data comment': '',
    'Date': 'Lifetime',
    'Views': '20944',
    'Reach': '13279',
    'Likes': String(1500 + number),
    'Shares': '34',
    'Follows': '',
    'Comments': String(number),
    'Saves': '174',
    ...changes,
  }
}

export const exportCsv = (rows: object[], options?: Papa.UnparseConfig): string =>
  `\uFEFF${Papa.unparse(rows, options)}`
