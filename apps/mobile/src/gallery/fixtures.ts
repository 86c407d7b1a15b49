import type { ComponentType, ReactElement } from 'react'
import { createElement } from 'react'

import type { Loadable } from '@/components'
import type { PageProps } from '@/components/common/page'
import { Page } from '@/components/common/page'
import type { PagedQuery } from '@/lib/use-paged-query'

/** A component's states, by name. */
export type Fixtures = Record<string, ReactElement>

/** The default export of a `….fixtures.ts`. Give `page` for a component that does not draw its own. */
export function defineFixtures<Props extends object>(
  component: ComponentType<Props>,
  states: Record<string, NoInfer<Props>>,
  page?: PageProps,
): Fixtures {
  return Object.fromEntries(
    Object.entries(states).map(([name, props]) => {
      const content = createElement(component, props)
      return [name, page ? createElement(Page, page, content) : content]
    }),
  )
}

const SETTLED = { error: null, isPaused: false, isFetching: false, refetch: async () => {} }

export function loaded<Data>(data: Data): Loadable<Data> {
  return { ...SETTLED, data }
}

export const NOT_LOADED: Loadable<never> = {
  ...SETTLED,
  data: undefined,
  error: { message: "The server can't be reached. Please try again." },
}

/** What a paged list is given once its only page has been read. */
export function loadedPage<Item>(items: Item[]): PagedQuery<Item> {
  return { data: { pages: [{ items, next: null }], pageParams: [{}] } } as PagedQuery<Item>
}
