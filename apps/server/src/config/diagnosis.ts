/** What `doctor` found out about one thing. A warning leaves the product working, with something missing. */
export interface Diagnosis {
  subject: string
  verdict: 'ok' | 'warning' | 'failed' | 'skipped'
  /** What happened and, unless all is well, what to change. */
  detail: string
}
