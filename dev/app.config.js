const path = require("node:path");

const { expo } = require("../app.json");

// Paths in the root configuration are relative to the repository root.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...config,
  // Expo reads the favicon relative to the working directory.
  web: { ...config.web, favicon: path.join(__dirname, config.web.favicon) },
  // The root project generates the route types.
  experiments: { ...config.experiments, typedRoutes: false },
};
