import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import process from 'node:process'

const MAIN = join(import.meta.dirname, '../../../apps/server/src/main.ts')

export interface ServerProcess {
  url: string
  pid: number
  /** What it has printed so far. */
  printed: () => string
  /** Ends it as a crash would. */
  kill: () => Promise<void>
  /** Asks it to shut down, and resolves to its exit code. */
  stop: () => Promise<number | null>
}

/** Starts the real server on a free port and waits until it is ready. Rejects with its message if it refuses to start. */
export async function spawnServer(settings: Record<string, string>, flags: string[] = []): Promise<ServerProcess> {
  const { NODE_COMPILE_CACHE } = process.env
  const child = spawn(process.execPath, [MAIN, ...flags], {
    env: { PORT: '0', LOG_LEVEL: 'error', REQUESTS_PER_MINUTE: '0', NODE_COMPILE_CACHE, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  })
  const exited = once(child, 'close').then(([code]) => code as number | null)
  let complaint = ''
  let printed = ''
  child.stdout.on('data', chunk => (printed += chunk))
  child.stderr.on('data', chunk => (complaint += chunk))

  const port = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', chunk => {
      const ready = /is ready at .*:(\d+)/.exec(String(chunk))
      if (ready) resolve(ready[1]!)
      else if (process.env.TEST_LOGS) process.stderr.write(chunk)
    })
    void exited.then(() => reject(new Error(complaint)))
  })

  function end(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal)
    return exited
  }
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid!,
    printed: () => printed,
    kill: async () => void (await end('SIGKILL')),
    stop: () => end('SIGTERM'),
  }
}
