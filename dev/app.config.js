const { expo } = require("../app.json");

// The root's config, with its paths as seen from this folder.
const base = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
    ...base,
    ios: { ...base.ios, bundleIdentifier: `${base.ios.bundleIdentifier}.dev` },
    android: { ...base.android, package: `${base.android.package}.dev` },
    experiments: { ...base.experiments, typedRoutes: false },
};
