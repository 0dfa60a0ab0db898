const { dirname, resolve } = require('node:path');

/** A Babel plugin that replaces Metro's `require.context` with expo-router's implementation for tests. */
module.exports = () => ({
  visitor: {
    CallExpression(call, { filename }) {
      if (!call.get('callee').matchesPattern('require.context')) return;
      const directory = JSON.stringify(resolve(dirname(filename), call.node.arguments[0].value));
      call.replaceWithSourceString(
        `require('expo-router/build/testing-library/require-context-ponyfill').default(${directory})`,
      );
    },
  },
});
