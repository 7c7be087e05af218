const SOURCE = '^apps/mobile/src/';
const TEST_FILE = '\\.test\\.tsx?$';

/** Imports point one way: routes, features, shared modules, domain. */
module.exports = {
  forbidden: [
    {
      name: 'app-imports-no-dev-code',
      severity: 'error',
      from: { path: '^apps/' },
      to: { path: '^(dev|e2e|tools)/' },
    },
    {
      name: 'source-imports-no-test-support',
      severity: 'error',
      from: { path: '^apps/', pathNot: [TEST_FILE, `${SOURCE}testing/`] },
      to: { path: `${SOURCE}testing/` },
    },
    {
      name: 'nothing-imports-routes',
      severity: 'error',
      from: { pathNot: `${SOURCE}App\\.tsx$` },
      to: { path: `${SOURCE}app/` },
    },
    {
      name: 'shared-modules-import-no-features',
      severity: 'error',
      from: {
        path: `${SOURCE}(api|catalog|components|database|i18n|providers|services|store|sync|theme)/`,
        pathNot: TEST_FILE,
      },
      to: { path: `${SOURCE}features/` },
    },
    {
      name: 'domain-is-pure',
      comment: 'The date and the catalogs reach the domain as parameters.',
      severity: 'error',
      from: { path: `${SOURCE}domain/`, pathNot: TEST_FILE },
      to: {
        pathNot: [
          `${SOURCE}(domain/|api/schema\\.gen\\.ts$)`,
          '^node_modules/(fast-deep-equal|minisearch|safe-stable-stringify|uuid)/',
        ],
      },
    },
    {
      name: 'no-runtime-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    { name: 'no-unresolved-imports', severity: 'error', from: {}, to: { couldNotResolve: true } },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'types', 'default'],
      mainFields: ['main', 'types'],
    },
  },
};
