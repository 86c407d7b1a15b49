const SERVER = '^apps/server/src'
const APP = '^apps/mobile/src'
const FIXTURES = '\\.fixtures\\.tsx?$'

/** From the ground up: a module imports only from those before it. */
const MODULES = [
  'users',
  'plans',
  'inbox',
  'billing',
  'instagram',
  'notes',
  'assistant',
  'labels',
  'posts',
  'tools',
  'automations',
  'chat',
  'home',
  'account',
  'demo',
]

function forbid(name, from, to) {
  return { name, severity: 'error', from, to }
}

export default {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    // An import that is not resolved would slip past every other rule.
    forbid('imports-resolve', {}, { couldNotResolve: true, path: '^(@/|@iaa/|\\.)' }),
    ...MODULES.slice(0, -1).map((module, index) =>
      forbid(
        `${module}-imports-only-lower-modules`,
        { path: `${SERVER}/modules/${module}/` },
        { path: `${SERVER}/modules/(${MODULES.slice(index + 1).join('|')})/` },
      ),
    ),
    forbid(
      'modules-meet-at-their-index',
      { path: `${SERVER}/modules/([^/]+)/` },
      { path: `${SERVER}/modules/`, pathNot: [`${SERVER}/modules/$1/`, `${SERVER}/modules/[^/]+/index\\.ts$`] },
    ),
    forbid(
      'server-core-knows-no-feature',
      { path: `${SERVER}/(config|database|http|jobs|logging)/` },
      { path: `${SERVER}/modules/` },
    ),
    forbid('packages-know-no-app', { path: '^packages/' }, { path: '^apps/' }),
    forbid('analytics-is-pure', { path: '^packages/analytics/' }, { path: '^packages/(db|driver|simulators)/' }),
    forbid('app-shares-only-contracts', { path: '^apps/mobile/' }, { path: '^(apps/server|packages/(?!contracts))' }),
    forbid(
      'base-components-know-no-app',
      { path: `${APP}/components/ui/` },
      { path: `${APP}/(api|components/common|features)/` },
    ),
    forbid(
      'the-gallery-is-not-shipped',
      { path: '^apps/mobile/', pathNot: [`${APP}/gallery/`, FIXTURES] },
      { path: [`${APP}/gallery/`, FIXTURES] },
    ),
    forbid('contents-read-no-server', { path: ['Content\\.tsx$', FIXTURES] }, { path: `${APP}/api/`, reachable: true }),
    forbid('contents-have-fixtures', { path: FIXTURES }, { path: 'Content\\.tsx$', reachable: false }),
    forbid(
      'shared-app-code-knows-no-feature',
      { path: `${APP}/(components|lib|services|theme)/` },
      { path: `${APP}/features/` },
    ),
  ],
  options: {
    doNotFollow: { path: ['node_modules', `${APP}/api/`] },
    exclude: { path: '\\.test\\.tsx?$' },
    // Resolves the app's `@/` imports.
    tsConfig: { fileName: 'apps/mobile/tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
}
