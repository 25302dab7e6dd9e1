// Serves the app to a browser. The only module mapping is react-native to react-native-web.
const { readFileSync } = require("node:fs");
const path = require("node:path");
const { mergeConfig } = require("@react-native/metro-config");
const connect = require("connect");
const serveStatic = require("serve-static");
const phoneConfig = require("../../metro.config");

const API_URL = `http://localhost:${process.env.API_PORT ?? 8000}`;
const PAGES = {
  "/": readFileSync(path.join(__dirname, "index.html"), "utf8").replace(
    "%API_URL%",
    API_URL
  ),
  "/oauth":
    '<script>new BroadcastChannel("oauth").postMessage(location.href)</script>'
};

function servePage(request, response, next) {
  const page = PAGES[request.url.split("?")[0]];
  if (!page) return next();
  response.setHeader("Content-Type", "text/html; charset=utf-8");
  response.end(page);
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ["web"],
    resolverMainFields: ["browser", "module", "main"],
    unstable_conditionNames: ["browser", "react-native"],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === "react-native" ? "react-native-web" : moduleName,
        platform
      )
  },
  transformer: {
    assetRegistryPath: "react-native-web/dist/modules/AssetRegistry"
  },
  server: {
    enhanceMiddleware: metroMiddleware =>
      connect()
        .use(servePage)
        .use(
          "/node_modules",
          serveStatic(path.resolve(__dirname, "../../../../node_modules"))
        )
        .use(metroMiddleware)
  }
});
