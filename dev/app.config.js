const { expo } = require("../app.json");

// Asset paths in the root configuration are relative to the repository root.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

// The root project generates the route types.
module.exports = {
  ...config,
  experiments: { ...config.experiments, typedRoutes: false },
};
