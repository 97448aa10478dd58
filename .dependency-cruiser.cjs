const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const tests = '\\.test\\.tsx?$|/testing/';
const app = '^apps/mobile/src/';

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('no-unresolved', {}, { couldNotResolve: true }),
    forbid('core-stands-alone', { path: '^packages/core/' }, { path: '^(apps|packages/contract)/' }),
    forbid('core-does-no-io', { path: '^packages/core/', pathNot: tests }, { dependencyTypes: ['core'] }),
    forbid('contract-knows-no-app', { path: '^packages/contract/' }, { path: '^apps/' }),
    forbid(
      'apps-stand-apart',
      { path: '^apps/(mobile|admin|server)/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbid('source-imports-no-test', { path: '^(apps|packages)/', pathNot: tests }, { path: tests }),
    forbid('features-know-no-shell', { path: `${app}features/`, pathNot: tests }, { path: `${app}app/` }),
    forbid(
      'features-stand-apart',
      { path: `${app}features/([^/]+)/`, pathNot: tests },
      { path: `${app}features/`, pathNot: `${app}features/$1/` },
    ),
    forbid(
      'data-knows-no-screen',
      { path: `${app}data/`, pathNot: tests },
      { path: `${app}(app|features)/` },
    ),
    forbid(
      'platform-knows-no-data',
      { path: `${app}platform/`, pathNot: tests },
      { path: `${app}(app|features|data)/` },
    ),
    forbid(
      'ui-lies-beneath',
      { path: `${app}ui/`, pathNot: tests },
      { path: `${app}(app|features|data|platform)/` },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/mobile/(ios|android|public|dist)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'react-native', 'default'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
