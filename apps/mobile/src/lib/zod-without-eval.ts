import { z } from 'zod'

// The web app's content security policy forbids eval. This has to run before any schema is made.
z.config({ jitless: true })
