import { expect, it } from 'vitest'

import { localNetworkAddress, readPhoneSettings } from './phone.ts'

const entry = (address, internal = false) => [{ address, internal, family: address.includes(':') ? 'IPv6' : 'IPv4' }]

it("prefers the home network to a container's or a VPN's", () => {
  const others = { lo: entry('127.0.0.1', true), docker0: entry('172.17.0.1'), tun0: entry('100.64.0.2') }
  expect(localNetworkAddress({ ...others, six: entry('fe80::1'), wifi: entry('192.168.1.20') })).toBe('192.168.1.20')
  expect(localNetworkAddress({ ...others, wifi: entry('10.0.0.7') })).toBe('10.0.0.7')
  expect(() => localNetworkAddress({ lo: others.lo })).toThrow('on no network')
})

it('opens to the network only behind a new key, and only in the demo', () => {
  const settings = readPhoneSettings({ DEMO_KEY: ' ' })
  expect(settings).toMatchObject({ HOST: '0.0.0.0', DEMO_KEY: expect.stringMatching(/^[\w-]{22}$/) })
  expect(readPhoneSettings({}).DEMO_KEY).not.toBe(settings.DEMO_KEY)
  expect(() => readPhoneSettings({ APP_MODE: 'live' })).toThrow('for the demo only')
})
