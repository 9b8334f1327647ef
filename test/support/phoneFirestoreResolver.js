/**
 * Resolves the full Firestore SDK to its browser build, which listens over WebChannel as the React Native build
 * does; the Node build uses gRPC. Firestore Lite uses `fetch` in every build and needs no override.
 */
module.exports = function resolveModule(specifier, options) {
    const isFullSdk = /^@?firebase\/firestore$/.test(specifier);
    const conditions = isFullSdk ? ["browser", "require", "default"] : options.conditions;
    return options.defaultResolver(specifier, { ...options, conditions });
};
