const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

/** A folder imports only from those before it. */
const LAYERS = [
  "contract",
  "constants",
  "theme",
  "locales",
  "utils",
  "services",
  "context",
  "hooks",
  "components",
  "app",
  "device",
];
const NOT_SHIPPED = ["server", "dev", "test", "scripts"];

const folders = (names) => ({
  regex: `^@/(${names.join("|")})(/|$)`,
  message: "This import goes against the folder order in docs/architecture.md.",
});
const parents = { regex: "^\\.\\./", message: "Use the @/ prefix." };
const react = {
  regex: "^(react|react-native|react-i18next|@react-navigation/.*|@?expo.*)$",
  allowTypeImports: true,
  message: "This folder is free of React and Expo.",
};
const nativeModules = {
  regex: "^(expo-(?!image$|font$|status-bar$).*|@react-native-(async-storage|community)/.*)",
  message: "Only device/ imports native device modules.",
};
const forbid = (files, ...patterns) => ({
  files,
  rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns: [parents, ...patterns] }] },
});

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "ios", "android", "test-results", "playwright-report"] },
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": ["error", { disallowTypeAnnotations: false }],
      "no-empty": "error",
      // These parse every imported package again to find what tsc already reports.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  ...LAYERS.map((layer, index) =>
    forbid(
      [`${layer}/**/*.{ts,tsx}`],
      folders([...LAYERS.slice(index + 1), ...NOT_SHIPPED]),
      ...(index < LAYERS.indexOf("context") ? [react] : []),
      ...(layer === "device" ? [] : [nativeModules]),
    ),
  ),
  forbid(["index.ts"], folders(NOT_SHIPPED)),
  forbid(["server/**/*.ts"], folders([...LAYERS.slice(1), "dev", "test", "scripts"])),
  // The relay is installed without the app's packages.
  {
    files: ["{server,contract}/**/*.ts"],
    settings: { "import/internal-regex": "^@/" },
    rules: { "import/no-extraneous-dependencies": ["error", { packageDir: `${__dirname}/server` }] },
  },
  {
    files: ["{app,components}/**/*.tsx"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            ":matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal, JSXText[value=/\\w/]",
          message: "Text comes from locales/, and a phone refuses even a space outside AppText.",
        },
      ],
    },
  },
  {
    files: ["{app,components}/**/*.tsx"],
    ignores: ["components/common/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          name: "react-native",
          importNames: [
            "Alert",
            "Button",
            "Modal",
            "Pressable",
            "Switch",
            "Text",
            "TextInput",
            "TouchableHighlight",
            "TouchableOpacity",
            "TouchableWithoutFeedback",
          ],
          message: "Use components/common, whose controls require a label, a hint and 48 pt.",
        },
      ],
    },
  },
]);
