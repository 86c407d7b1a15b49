/** What every simulator knows about its surroundings. */
export interface SimulatorContext {
  /** Where a browser reaches the simulators. */
  publicUrl: string
  /** Business time, which tests and the demo move. */
  now: () => Date
  /** When the demo first started. Sample data is a function of this and `now`, so it survives a restart. */
  startedAt: Date
}
