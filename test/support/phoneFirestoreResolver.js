/** Phones listen over WebChannel, as browsers do. Firestore's Node build would use gRPC, which behaves differently. */
module.exports = (path, options) =>
    options.defaultResolver(
        path,
        /^@?firebase\/firestore/.test(path) ? { ...options, conditions: ["browser", "require", "default"] } : options,
    );
