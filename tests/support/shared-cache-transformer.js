const babelJest = require('babel-jest');

/** babel-jest, with a cache that projects of the same platform share instead of one each. */
exports.createTransformer = (babelOptions) => {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    ...transformer,
    getCacheKey: (source, filePath, options) =>
      transformer.getCacheKey(source, filePath, {
        ...options,
        configString: JSON.stringify(babelOptions),
      }),
  };
};
