import { v4 } from 'uuid'

// A phone opens the demo over plain http, where browsers withhold this. Given no bytes, v4 would call it back.
crypto.randomUUID ??= () =>
  v4({ random: crypto.getRandomValues(new Uint8Array(16)) }) as ReturnType<Crypto['randomUUID']>
