import type { ChatEvents } from './chat.ts'

/** A kind of data that the app caches. Each is also the OpenAPI tag of the routes that read it. */
export type Topic =
  'users' | 'plans' | 'inbox' | 'instagram' | 'posts' | 'notes' | 'chat' | 'tools' | 'automations' | 'home'

/** What the server sends over the socket, by event name. The app sends nothing. */
export interface ServerEvents extends ChatEvents {
  /** Data of these topics changed, so cached copies are stale. */
  changed: { topics: Topic[] }
}
