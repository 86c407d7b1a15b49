import type { Server as HttpServer } from 'node:http'

import type { ServerEvents, Topic } from '@iaa/contracts'
import { createAdapter } from '@socket.io/postgres-adapter'
import { chunk, groupBy, throttle, union } from 'es-toolkit'
import type { Pool } from 'pg'
import type { Logger } from 'pino'
import { Server } from 'socket.io'

import type { Transactions } from '../database/transactions.ts'

/** The rooms that a session token may join, or null if it is not a live session. */
type Admit = (token: string) => Promise<{ userId: string; sessionId: string } | null>

/** Each event between processes is a NOTIFY, and PostgreSQL commits those one at a time. */
const CHANGES_EVERY_MS = 50
/** A NOTIFY holds 8,000 bytes. */
const USERS_IN_AN_EVENT = 150

/** Pushes events to a user's open apps, whichever process holds their sockets. Nothing is sent before its transaction commits. */
export class Realtime {
  readonly #io = new Server({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: 4096 })
  readonly #transactions: Transactions
  readonly #log: Logger
  readonly #unsentTopics = new Map<string, Topic[]>()
  readonly #sendTopicsSoon = throttle(() => queueMicrotask(() => this.#sendTopics()), CHANGES_EVERY_MS)
  readonly #hasPeers: boolean

  constructor(pool: Pool | null, transactions: Transactions, log: Logger) {
    this.#transactions = transactions
    this.#log = log
    this.#hasPeers = pool !== null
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

  /** Tells the user's apps to fetch these topics again. Changes that come close together share their events. */
  changed(userId: string, ...topics: Topic[]): void {
    this.#transactions.afterCommit(() => {
      this.#unsentTopics.set(userId, union(this.#unsentTopics.get(userId) ?? [], topics))
      this.#sendTopicsSoon()
    })
  }

  #sendTopics(): void {
    const alike = groupBy([...this.#unsentTopics], ([, topics]) => topics.join())
    this.#unsentTopics.clear()
    for (const changes of Object.values(alike).flatMap(group => chunk(group, USERS_IN_AN_EVENT)))
      this.#io.to(changes.map(([userId]) => userId)).emit('changed', { topics: changes[0]![1] })
  }

  /** Tells the other processes that a queue has work, which they would otherwise find at their next poll. */
  announceJobs(queueName: string): void {
    if (this.#hasPeers) this.#io.serverSideEmit('jobs', queueName)
  }

  onJobs(listener: (queueName: string) => void): void {
    this.#io.on('jobs', listener)
  }

  /** Closes the sockets of one session, or of one user. */
  disconnect(sessionOrUserId: string): void {
    this.#transactions.afterCommit(() => this.#io.in(sessionOrUserId).disconnectSockets(true))
  }

  async close(): Promise<void> {
    this.#sendTopics()
    await this.#io.close()
  }
}
