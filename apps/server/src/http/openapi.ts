import { toOpenAPISchema } from '@elysia/openapi'
import { errorBodySchema } from '@iaa/contracts'
import type { AnyElysia } from 'elysia'
import { z } from 'zod'

/** The plugin lists no body at all for a route that has a parse hook, as every signed-in route does. All of ours take JSON. */
function withJsonBodies(api: AnyElysia): AnyElysia {
  const routes = api.routes.map(route => ({ ...route, hooks: { ...route.hooks, parse: [{ fn: 'json' }] } }))
  return Object.create(api, { getGlobalRoutes: { value: () => routes } })
}

/** The API's description. Schemas with a `meta({ id })` become named components. */
export function describeApi(api: AnyElysia): object {
  const schemas: Record<string, unknown> = {}

  function toJsonSchema(schema: z.ZodType): object {
    // As input, or fields with a default would be listed as required.
    const json = JSON.stringify(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }))
    const { $schema: _, $defs, ...rest } = JSON.parse(json.replaceAll('#/$defs/', '#/components/schemas/'))
    Object.assign(schemas, $defs)
    return rest
  }

  const { paths } = toOpenAPISchema(withJsonBodies(api), undefined, undefined, { zod: toJsonSchema }, '3.1.0')
  const failure = {
    description: 'The request failed',
    content: { 'application/json': { schema: toJsonSchema(errorBodySchema) } },
  }
  for (const operation of Object.values(paths).flatMap(path => Object.values(path ?? {})) as { responses?: object }[])
    operation.responses = { ...operation.responses, default: failure }

  return {
    openapi: '3.1.0',
    info: { title: 'Instagram AI Assistant', version: '1' },
    paths,
    components: { schemas, securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
  }
}
