/** On the server, a feature may import only the features listed before it. */
const FEATURE_ORDER = [
  'notifications',
  'accounts',
  'places',
  'media',
  'dogs',
  'pedigree',
  'results',
  'care',
  'breeding',
  'teams',
  'outings',
  'meets',
  'social',
  'seasons',
  'transfer',
  'removal',
];

const featureOrderRules = FEATURE_ORDER.map((feature, index) => ({
  name: `${feature}-imports-earlier-features-only`,
  from: { path: `^server/src/features/${feature}/` },
  to: {
    path: '^server/src/features/',
    pathNot: `^server/src/features/(${FEATURE_ORDER.slice(0, index + 1).join('|')})/`,
  },
}));

const rules = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  { name: 'no-unresolved-imports', from: {}, to: { couldNotResolve: true } },
  {
    name: 'source-imports-no-adapter-or-stand-in',
    from: { path: '^(domain|server|app)/src/' },
    to: { path: '^(domain|server|app)/(adapters|dev|test)/' },
  },
  {
    name: 'production-imports-no-stand-in',
    from: { path: '^server/', pathNot: '^server/(dev|test)/' },
    to: { path: '^server/(dev|test)/' },
  },
  {
    name: 'domain-is-pure',
    from: { path: '^domain/src/' },
    to: { pathNot: '^domain/src/|^node_modules/(arktype|date-fns|@date-fns/tz|suncalc)/' },
  },
  {
    name: 'app-imports-server-types-only',
    from: { path: '^app/src/' },
    to: { path: '^server/', pathNot: '^server/types/' },
  },
  {
    name: 'shared-directories-import-no-feature',
    from: { path: '^server/src/(access|db|http|jobs)/|^app/src/(device|i18n|lib|ui)/' },
    to: { path: '/src/features/' },
  },
  {
    name: 'routes-hold-no-sql',
    from: { path: '^server/src/features/.*routes\\.ts$' },
    to: { path: '^server/src/db/|^node_modules/(kysely|pg)/' },
  },
  ...featureOrderRules,
];

export default {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules|^server/(types|dist)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.depcruise.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
