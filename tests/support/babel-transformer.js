const babelJest = require('babel-jest');

/** Jest loads the libraries again for each test file, and most of their modules are never used. */
const LAZY_LIBRARY_IMPORTS = {
  test: /node_modules/,
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
};

/** babel-jest, with a cache that projects of the same platform share instead of one each. */
exports.createTransformer = (babelOptions) => {
  const transformer = babelJest.createTransformer({
    ...babelOptions,
    overrides: [LAZY_LIBRARY_IMPORTS],
  });
  return {
    ...transformer,
    getCacheKey: (source, filePath, options) =>
      transformer.getCacheKey(source, filePath, {
        ...options,
        configString: JSON.stringify(babelOptions),
      }),
  };
};
