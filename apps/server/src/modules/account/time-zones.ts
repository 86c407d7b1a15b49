import type { TimeZoneChoice } from '@iaa/contracts'

// Intl lists some zones by the name that their city had when the zone was made.
const RENAMED_CITIES: Record<string, string> = {
  Asmera: 'Asmara',
  Calcutta: 'Kolkata',
  Godthab: 'Nuuk',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Rangoon: 'Yangon',
  Saigon: 'Ho_Chi_Minh',
}

function labelOf(id: string): string {
  return id
    .split('/')
    .map(part => RENAMED_CITIES[part] ?? part)
    .join(' / ')
    .replaceAll('_', ' ')
}

const KNOWN_ZONES = ['UTC', ...Intl.supportedValuesOf('timeZone')]

/** Every zone once, by label. `current` is always among them as it is spelled, so that a picker can select it. */
export function listTimeZones(current: string): TimeZoneChoice[] {
  const idsByLabel = new Map([...KNOWN_ZONES, current].map(id => [labelOf(id), id]))
  return Array.from(idsByLabel, ([label, id]) => ({ id, label })).sort((a, b) => (a.label < b.label ? -1 : 1))
}
