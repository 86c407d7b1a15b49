/* global jest */
require('react-native-gesture-handler/jestSetup')

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker')
jest.mock('@expo/ui/community/menu', () => ({ MenuView: 'MenuView' }))
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }))
jest.mock('expo-font', () => ({ useFonts: jest.fn(() => [true, null]), isLoaded: () => true }))
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../../app.json').expo },
}))
jest.mock('expo-web-browser', () => ({ ...jest.requireActual('expo-web-browser'), openAuthSessionAsync: jest.fn() }))

// expo-router/testing-library swaps in Reanimated's mock, whose shared values lack get and set.
jest.mock('react-native-reanimated/mock', () => {
  const mock = jest.requireActual('react-native-reanimated/mock')
  return { ...mock, __esModule: true, useReducedMotion: jest.fn(() => false), makeMutable: mock.useSharedValue }
})

jest.mock('@gorhom/bottom-sheet', () => ({ ...require('@gorhom/bottom-sheet/mock'), __esModule: true }))

// Nothing is laid out under jest, so FlashList is told of a screen tall enough for every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(4000),
    measureFirstChildLayout: box(4000),
    measureItemLayout: box(60),
  }
})

jest.mock('expo-secure-store', () => {
  const secrets = new Map()
  return {
    getItem: key => secrets.get(key) ?? null,
    setItem: (key, value) => secrets.set(key, value),
    deleteItemAsync: async key => secrets.delete(key),
  }
})

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID, webcrypto } = require('node:crypto')
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomValues: array => webcrypto.getRandomValues(array),
    digestStringAsync: async (_algorithm, text, { encoding }) => createHash('sha256').update(text).digest(encoding),
  }
})

jest.mock('expo-notifications', () => {
  const undecided = { status: 'undetermined', granted: false, canAskAgain: true }
  const listen = () => jest.fn(() => ({ remove: () => {} }))
  return {
    AndroidImportance: {},
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => {}),
    getPermissionsAsync: jest.fn(async () => undecided),
    requestPermissionsAsync: jest.fn(async () => undecided),
    getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addPushTokenListener: listen(),
    addNotificationReceivedListener: listen(),
    addNotificationResponseReceivedListener: listen(),
  }
})

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async ({ html }) => {
    require('expo-file-system').files.set('printed', new TextEncoder().encode(html))
    return { uri: 'printed' }
  }),
}))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }))
jest.mock('expo-file-system', () => {
  const files = new Map()
  class Entry {
    exists = true
    constructor(parent, name) {
      this.uri = name ? `${parent.uri}/${name}` : parent
    }

    arrayBuffer = async () => files.get(this.uri).buffer
    create = () => files.set(this.uri, new Uint8Array())
    write = contents => files.set(this.uri, contents)
    delete = () => [...files.keys()].filter(uri => uri.startsWith(this.uri)).forEach(uri => files.delete(uri))
  }
  return { files, File: Entry, Directory: Entry, Paths: { cache: { uri: 'cache' } } }
})
