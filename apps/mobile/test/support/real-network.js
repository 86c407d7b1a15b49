/* global jest */
const { runInThisContext } = require('node:vm')

// Expo's fetch needs a device. Node's stands in, so that the app talks to a real server.
const node = runInThisContext('globalThis')
for (const name of ['Request', 'Response', 'Headers', 'AbortController', 'WebSocket', 'URL', 'URLSearchParams'])
  Object.defineProperty(globalThis, name, { value: node[name], configurable: true, writable: true })

// Loading the app can block this process for longer than the server keeps an idle connection, so none is used twice.
function fetchOnNewConnection(input, init) {
  const request = new node.Request(input, init)
  request.headers.set('connection', 'close')
  return node.fetch(request)
}
Object.defineProperty(globalThis, 'fetch', { value: fetchOnNewConnection, configurable: true, writable: true })

// The driver takes its sample creators from the simulator, which is server code: Node loads it as it is.
const mockSimulator = node.process.getBuiltinModule('node:module').createRequire(__filename)(
  '@iaa/simulators/instagram',
)
jest.mock('@iaa/simulators/instagram', () => mockSimulator)
