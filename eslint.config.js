import expoConfig from "eslint-config-expo/flat.js";
import i18next from "eslint-plugin-i18next";
import { defineConfig, globalIgnores } from "eslint/config";
import typescriptEslint from "typescript-eslint";

/** The directories of mobile/src. Each imports only itself and earlier rows. */
const MOBILE_LAYERS = [
  ["logging", "services", "search"],
  ["storage", "network", "i18n"],
  ["ui"],
  ["content", "preferences", "location"],
  ["basemap", "tides"],
  ["zones", "notices"],
  ["alerts"],
  ["trips", "reports"],
  ["wildlife", "codes", "sites", "safari"],
  ["map"],
  ["home", "onboarding", "settings"],
  ["startup"],
  ["app", "native"],
];

const layerZones = MOBILE_LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => ({
    target: `./mobile/src/${directory}`,
    from: MOBILE_LAYERS.slice(layerIndex)
      .flat()
      .filter((otherDirectory) => otherDirectory !== directory)
      .map((otherDirectory) => `./mobile/src/${otherDirectory}`),
    message: "Import only earlier layers, and link to later ones by route.",
  })),
);

const workspaceZones = [
  { target: "./core", from: ["./mobile", "./server", "./dev", "./scripts"] },
  { target: "./server", from: ["./mobile", "./dev", "./scripts"] },
  { target: "./mobile", from: ["./server", "./dev", "./scripts"] },
];

const METHODS_MISSING_FROM_HERMES = ["toSorted"];
const BUILT_INS_MISSING_FROM_HERMES = [
  ["Object", "groupBy"],
  ["Map", "groupBy"],
  ["Array", "fromAsync"],
  ["Intl", "ListFormat"],
  ["Intl", "RelativeTimeFormat"],
  ["Intl", "Segmenter"],
];

export default defineConfig(
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "**/generated/",
    "**/*.generated.*",
    "**/expo-env.d.ts",
    "mobile/{ios,android}/",
  ]),
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: "tsconfig.json" } },
      "import/ignore": ["node_modules", "\\.(css|json|png|ttf|webp|zip)$"],
    },
    rules: {
      "no-nested-ternary": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: [...workspaceZones, ...layerZones] }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["**/tests/**", "e2e/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["core/src/**", "mobile/src/**"],
    rules: {
      "no-restricted-globals": [
        "error",
        { name: "crypto", message: "Hermes has no crypto. Use expo-crypto." },
      ],
      "no-restricted-properties": [
        "error",
        ...METHODS_MISSING_FROM_HERMES.map((property) => ({
          property,
          message: "Hermes lacks it.",
        })),
        ...BUILT_INS_MISSING_FROM_HERMES.map(([object, property]) => ({
          object,
          property,
          message: "Hermes lacks it.",
        })),
      ],
    },
  },
  {
    files: ["mobile/src/**/*.tsx"],
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "JSXAttribute[name.name=/^(label|title|subtitle|message|placeholder|aria-label|accessibilityLabel|accessibilityHint)$/] > Literal[value=/[A-Za-z]/]",
          message: "Translate text that users see or hear.",
        },
      ],
    },
  },
);
