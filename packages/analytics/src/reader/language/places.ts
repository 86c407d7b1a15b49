import { once, range } from 'es-toolkit'

import type { Account } from '../../account.ts'
import { countryName, foldPlace } from '../../formulas/audience.ts'

const NICKNAMES: Record<string, string> = {
  'US': 'us|usa|america|american|americans|the states|united states of america|stateside',
  'GB': 'uk|britain|great britain|british|brits',
  'CA': 'canadian|canadians',
  'AU': 'australian|australians|aussie|aussies|oz|aus',
  'NZ': 'nz|kiwis',
  'DE': 'german|germans',
  'FR': 'french',
  'ES': 'spanish',
  'IT': 'italian|italians',
  'BR': 'brasil|brazilian|brazilians',
  'MX': 'mexican|mexicans',
  'IN': 'indian|indians',
  'JP': 'japanese',
  'KR': 'korea|korean|koreans',
  'NL': 'holland|dutch',
  'IE': 'irish',
  'AE': 'uae|emirates',
  'TR': 'turkey|turkish',
  'New York': 'nyc|ny|new york city',
  'Los Angeles': 'la',
  'San Francisco': 'sf',
}

function plainName(place: string): string {
  return foldPlace(place)
    .replaceAll(/\P{L}+/gu, ' ')
    .trim()
}

const knownPlaces = once(() => {
  const letters = range(65, 91).map(code => String.fromCodePoint(code))
  // Retired codes share a name with today's, such as UK with GB, and a locale turns them into it.
  const codes = letters
    .flatMap(first => letters.map(second => first + second))
    .filter(code => countryName(code) !== code && new Intl.Locale(`und-${code}`).region === code)
  return new Map([
    ...codes.map(code => [plainName(countryName(code)), code] as const),
    ...Object.entries(NICKNAMES).flatMap(([place, names]) => names.split('|').map(name => [name, place] as const)),
  ])
})

const MOST_WORDS = 4

/** The country or listed city that `words` begin with, and how many of them name it. */
export function placeAt(words: string[], account: Account): { place: string; length: number } | null {
  const cities = account.demographics?.cities ?? []
  for (let length = Math.min(MOST_WORDS, words.length); length > 0; length--) {
    const name = foldPlace(words.slice(0, length).join(' '))
    const place = knownPlaces().get(name) ?? cityNames(cities).get(name)
    if (place) return { place, length }
  }
  return null
}

const namesOfCities = new WeakMap<object, Map<string, string>>()

function cityNames(cities: { name: string }[]): Map<string, string> {
  if (!namesOfCities.has(cities))
    namesOfCities.set(
      cities,
      new Map(cities.flatMap(({ name }) => [name, name.split(',')[0]!].map(form => [plainName(form), form]))),
    )
  return namesOfCities.get(cities)!
}
