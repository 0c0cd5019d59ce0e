/** In each list, a directory imports only from the layers below its own. */
const LAYERS_BY_ROOT = {
  packages: [['csv'], ['valuation'], ['contract']],
  'apps/mobile/src': [
    ['native'],
    ['App.tsx'],
    ['navigation'],
    ['screens'],
    ['features'],
    ['components'],
    ['sync'],
    ['api'],
    ['state'],
    ['theme'],
    ['device'],
  ],
  'apps/server/src': [
    ['main.ts', 'cli.ts'],
    ['admin-program.ts', 'production-dependencies.ts'],
    ['server.ts'],
    ['app.ts'],
    ['module-registry.ts'],
    ['modules'],
    ['analysis'],
    ['http'],
    ['infrastructure'],
  ],
  'apps/server/src/modules': [
    ['account-deletion'],
    ['auth', 'moderation', 'imports', 'exports', 'sync'],
    ['evidence'],
    ['discover', 'history', 'share-cards', 'identification', 'link-import'],
    ['pieces'],
    ['closets', 'media', 'membership'],
    ['users', 'market-index', 'exchange-rates'],
  ],
  'apps/server/src/analysis': [['page-extraction', 'image-recognition'], ['product-matching']],
};

function createLayerZones(root, layers) {
  return layers.flatMap((layer, layerIndex) =>
    layer.flatMap((name) =>
      layers
        .slice(0, layerIndex + 1)
        .flat()
        .filter((forbiddenName) => forbiddenName !== name)
        .map((forbiddenName) => ({
          target: `${root}/${name}`,
          from: `${root}/${forbiddenName}`,
          message: `${name} may import only from the layers below it, not from ${forbiddenName}.`,
        })),
    ),
  );
}

function createSourceZone(workspace) {
  return {
    target: `${workspace}/src`,
    from: [`${workspace}/dev`, `${workspace}/test`, 'bench', 'scripts'],
    message: 'src/ must work without dev/ and test/; inject the dependency from an entry point.',
  };
}

const WORKSPACES = [
  'apps/mobile',
  'apps/server',
  'packages/contract',
  'packages/csv',
  'packages/valuation',
];

export const IMPORT_ZONES = [
  ...Object.entries(LAYERS_BY_ROOT).flatMap(([root, layers]) => createLayerZones(root, layers)),
  ...WORKSPACES.map(createSourceZone),
  { target: ['packages', 'apps/mobile/src'], from: 'apps/server' },
  { target: ['packages', 'apps/server/src'], from: 'apps/mobile' },
];
