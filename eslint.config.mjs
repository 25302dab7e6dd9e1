import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "apps/mobile/test/**", "e2e/**"];

// From the outermost layer of the app to the innermost. A layer imports only those after it.
const APP_LAYERS = [
  "app",
  "features",
  "components",
  "hooks",
  "services",
  "data",
  "platform"
];
const REACT_FREE_LAYERS = ["services", "data"];

function restrictImports(
  directory,
  forbiddenDirectories,
  forbiddenPackages = []
) {
  const regex = `^(\\.\\./)+(${["dev", "test", ...forbiddenDirectories].join("|")})/`;
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: forbiddenPackages, patterns: [{ regex }] }
      ]
    }
  };
}

export default defineConfig(
  globalIgnores([
    "**/.venv/",
    "**/generated/",
    "apps/mobile/{android,ios,vendor}/"
  ]),
  js.configs.recommended,
  {
    languageOptions: {
      globals: globals.node,
      parserOptions: { ecmaFeatures: { jsx: true } }
    },
    rules: { eqeqeq: "error" }
  },
  { files: ["server/**/*.js"], languageOptions: { globals: globals.browser } },
  {
    files: ["**/*.{ts,tsx}", "apps/mobile/index.js"],
    extends: [typescript.configs.recommended]
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [
      typescript.configs.recommendedTypeChecked,
      reactHooks.configs.flat.recommended
    ],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true }
      ]
    }
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" }
  },
  // The `lib` of React Native's tsconfig omits most APIs that Hermes lacks. These remain typed.
  {
    files: ["apps/mobile/src/**", "packages/shared/src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": [
        "error",
        {
          name: "URL",
          message:
            "React Native's URL parses only http(s), and does not validate."
        }
      ],
      "no-restricted-properties": [
        "error",
        {
          object: "Intl",
          allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"],
          message: "Hermes does not implement it."
        }
      ]
    }
  },
  restrictImports("apps/mobile/src", ["platform/native"]),
  APP_LAYERS.map((layer, index) =>
    restrictImports(
      `apps/mobile/src/${layer}`,
      ["platform/native", ...APP_LAYERS.slice(0, index)],
      REACT_FREE_LAYERS.includes(layer) ? ["react", "react-native"] : []
    )
  )
);
