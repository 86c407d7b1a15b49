import type { Server as HttpServer } from 'node:http'

import type { ServerEvents, Topic } from '@iaa/contracts'
import { createAdapter } from '@socket.io/postgres-adapter'
import { union } from 'es-toolkit'
import type { Pool } from 'pg'
import type { Logger } from 'pino'
import { Server } from 'socket.io'

import type { Transactions } from '../database/transactions.ts'

/** The rooms that a session token may join, or null if it is not a live session. */
type Admit = (token: string) => Promise<{ userId: string; sessionId: string } | null>

/** Pushes events to a user's open apps, whichever process holds their sockets. Nothing is sent before its transaction commits. */
export class Realtime {
  readonly #io = new Server({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: 4096 })
  readonly #transactions: Transactions
  readonly #log: Logger
  readonly #unsentTopics = new Map<string, Topic[]>()

  constructor(pool: Pool | null, transactions: Transactions, log: Logger) {
    this.#transactions = transactions
    this.#log = log
    if (pool) this.#io.adapter(createAdapter(pool, { errorHandler: err => log.warn({ err }, 'socket relay failed') }))
  }

  accept(httpServer: HttpServer, admit: Admit): void {
    this.#io.attach(httpServer).use((socket, next) => {
      admit(String(socket.handshake.auth.token))
        .then(async session => {
          if (!session) return next(new Error('signed_out'))
          await socket.join([session.userId, session.sessionId])
          next()
        })
        .catch((err: unknown) => {
          this.#log.warn({ err }, "could not check a socket's session")
          next(new Error('unavailable'))
        })
    })
  }

  send<Name extends keyof ServerEvents>(userId: string, event: Name, payload: ServerEvents[Name]): void {
    this.#transactions.afterCommit(() => this.#io.to(userId).emit<string>(event, payload))
  }

  /** Tells the user's apps to fetch these topics again. The changes of one commit go as one event. */
  changed(userId: string, ...topics: Topic[]): void {
    this.#transactions.afterCommit(() => {
      const unsent = this.#unsentTopics.get(userId)
      this.#unsentTopics.set(userId, union(unsent ?? [], topics))
      if (!unsent) queueMicrotask(() => this.#sendTopics(userId))
    })
  }

  #sendTopics(userId: string): void {
    this.#io.to(userId).emit('changed', { topics: this.#unsentTopics.get(userId) })
    this.#unsentTopics.delete(userId)
  }

  /** Closes the sockets of one session, or of one user. */
  disconnect(sessionOrUserId: string): void {
    this.#transactions.afterCommit(() => this.#io.in(sessionOrUserId).disconnectSockets(true))
  }

  async close(): Promise<void> {
    await this.#io.close()
  }
}
