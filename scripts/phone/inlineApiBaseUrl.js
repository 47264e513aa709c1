/**
 * Babel plugin that replaces `process.env.API_BASE_URL` with its value at build time. A release
 * bundle fails to build unless the value is an HTTPS URL.
 */
module.exports = function inlineApiBaseUrl({ types }) {
  return {
    name: 'inline-api-base-url',
    visitor: {
      MemberExpression(path, { file }) {
        if (!path.matchesPattern('process.env.API_BASE_URL')) {
          return;
        }
        // Destructured, because Jest applies this plugin to its own source.
        const { API_BASE_URL: apiBaseUrl = '' } = process.env;
        const isHttps = URL.canParse(apiBaseUrl) && new URL(apiBaseUrl).protocol === 'https:';
        if (file.opts.envName === 'production' && !isHttps) {
          throw new Error(
            `API_BASE_URL must be an https:// URL in a release build, received "${apiBaseUrl}".`,
          );
        }
        path.replaceWith(types.stringLiteral(apiBaseUrl.replace(/\/+$/, '')));
      },
    },
  };
};
