/** An API feature may import only from the layers before its own. */
const featureLayers = [
  ['market', 'alerts', 'notices'],
  ['membership'],
  ['portfolio'],
  ['splits'],
  ['brokers', 'photo', 'conversations', 'dividends', 'watchlist'],
  ['debates', 'analyses', 'stock-detail'],
  ['follow-up', 'sign-in', 'account'],
];

const featureFolder = (names) => `^apps/api/src/features/(${names.join('|')})/`;

const featureRules = featureLayers.flatMap((layer, depth) =>
  layer.map((feature) => ({
    name: `${feature}-imports-earlier-layers`,
    from: { path: featureFolder([feature]) },
    to: {
      path: featureFolder(
        featureLayers
          .slice(depth)
          .flat()
          .filter((other) => other !== feature),
      ),
    },
  })),
);

module.exports = {
  forbidden: [
    { name: 'no-cycles', from: {}, to: { circular: true } },
    {
      name: 'shipped-code-stands-alone',
      from: { path: '^(apps|packages)/' },
      to: { path: '^(dev|test|bench)/' },
    },
    {
      name: 'contracts-import-nothing',
      from: { path: '^packages/contracts/' },
      to: { path: '^(apps|packages/rules)/' },
    },
    { name: 'rules-import-only-contracts', from: { path: '^packages/rules/' }, to: { path: '^apps/' } },
    {
      name: 'apps-share-only-packages',
      from: { path: '^apps/([^/]+)/' },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    {
      name: 'integrations-know-no-feature',
      from: { path: '^apps/api/src/integrations/' },
      to: { path: '^apps/api/src/features/' },
    },
    {
      name: 'api-lib-knows-nothing-of-the-api',
      from: { path: '^apps/api/src/lib/' },
      to: { path: '^apps/api/src/', pathNot: '^apps/api/src/lib/' },
    },
    {
      name: 'kit-and-lib-know-no-screen',
      from: { path: '^apps/mobile/(components/ui|lib|constants)/' },
      to: { path: '^apps/mobile/(app|components)/', pathNot: '^apps/mobile/components/ui/' },
    },
    ...featureRules,
  ].map((rule) => ({ severity: 'error', ...rule })),
  options: {
    exclude: 'node_modules|/dist/|\\.test\\.tsx?$',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: `${__dirname}/apps/mobile/tsconfig.json` },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
