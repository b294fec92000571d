const iconPaths = require('@mdi/js');

/**
 * Babel plugin that replaces `import { mdiPlus } from '@mdi/js'` with `const mdiPlus = 'M19…'`.
 * Metro does not tree-shake, so the import would add all 7,000 paths (2.7 MB) to the bundle.
 */
module.exports = function inlineMdiIcons({ types }) {
  function createDeclarator(specifier) {
    const iconName = specifier.node.imported?.name;
    if (typeof iconPaths[iconName] !== 'string') {
      throw specifier.buildCodeFrameError('Expected a named import of an @mdi/js icon.');
    }
    return types.variableDeclarator(specifier.node.local, types.stringLiteral(iconPaths[iconName]));
  }

  return {
    name: 'inline-mdi-icons',
    visitor: {
      ImportDeclaration(path) {
        if (path.node.source.value !== '@mdi/js') return;
        const declarators = path.get('specifiers').map(createDeclarator);
        path.replaceWith(types.variableDeclaration('const', declarators));
        path.scope.crawl();
      },
    },
  };
};
