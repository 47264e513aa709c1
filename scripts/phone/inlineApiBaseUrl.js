/**
 * Babel plugin that replaces `process.env.API_BASE_URL` with the `apiBaseUrl` option. A release
 * bundle fails to build unless the value is an HTTPS URL.
 */
module.exports = function inlineApiBaseUrl({ types }, { apiBaseUrl = '' }) {
  return {
    name: 'inline-api-base-url',
    visitor: {
      MemberExpression(path, { file }) {
        if (!path.matchesPattern('process.env.API_BASE_URL')) {
          return;
        }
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
