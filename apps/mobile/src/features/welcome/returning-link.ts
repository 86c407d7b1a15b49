import { create } from 'zustand'

/** The latest link that ended a visit to Google. */
export const useReturningLink = create<{ link: string | null }>(() => ({ link: null }))
