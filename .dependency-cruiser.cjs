const TESTS = '\\.test\\.tsx?$|/testing/';
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('rules-import-nothing', { path: '^packages/rules' }, { path: '^(apps|packages/(?!rules))' }),
    forbid(
      'contract-imports-rules',
      { path: '^packages/contract' },
      { path: '^(apps|packages/(client|testing))' },
    ),
    forbid('packages-import-no-app', { path: '^packages' }, { path: '^apps' }),
    forbid('apps-stay-apart', { path: '^apps/([^/]+)/' }, { path: '^apps/', pathNot: '^apps/$1/' }),
    forbid('server-needs-no-client', { path: '^apps/server', pathNot: TESTS }, { path: '^packages/client' }),
    forbid('testing-stays-in-tests', { path: '^apps', pathNot: TESTS }, { path: '/testing/' }),
    forbid(
      'phone-takes-only-contract-types',
      { path: '^(apps/mobile|packages/client)', pathNot: TESTS },
      { path: '^packages/contract', dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'screen-folders-navigate',
      { path: '^apps/mobile/app/([^/]+)/' },
      { path: '^apps/mobile/app/[^/]+/', pathNot: '^apps/mobile/app/$1/' },
    ),
    forbid(
      'shared-parts-import-no-screen',
      { path: '^apps/mobile/(components|services|stores|locales|constants)/', pathNot: TESTS },
      { path: '^apps/mobile/app/' },
    ),
    forbid(
      'platform-knows-no-product',
      { path: '^apps/server/src/platform/', pathNot: TESTS },
      { path: '^apps/server/src/(?!platform/)' },
    ),
    forbid(
      'modules-meet-at-index',
      { path: '^apps/server/src/([^/]+)/', pathNot: TESTS },
      {
        path: '^apps/server/src/[^/]+/',
        pathNot: ['^apps/server/src/($1|platform)/', '^apps/server/src/[^/]+/index\\.ts$'],
      },
    ),
    forbid(
      'only-the-cli-knows-the-demo',
      { path: '^apps/server/src/(?!demo/|cli/)', pathNot: TESTS },
      { path: '^apps/server/src/demo/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '(^|/)(node_modules|dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
