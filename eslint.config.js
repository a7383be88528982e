import { readdirSync } from "node:fs";
import { defineConfig } from "eslint/config";
import expo from "eslint-config-expo/flat.js";

const TESTS = ["**/*.test.*", "**/test/**", "e2e/**"];

/** A feature reaches another only through its index file, and `common` reaches none. */
function featureZones(root) {
  const features = readdirSync(new URL(`${root}/modules`, import.meta.url));
  return [
    { target: `${root}/common`, from: `${root}/modules`, message: "`common` imports no feature." },
    ...features.map((feature) => ({
      target: `${root}/modules/${feature}`,
      from: `${root}/modules`,
      except: [feature, ...features.map((other) => `${other}/index.ts`)],
      message: "Import another feature through its index.ts.",
    })),
  ];
}

const takeFromTheme = (selector, what) => ({ selector, message: `Take ${what} from the theme.` });

export default defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "test-results/", "apps/mobile/{android,ios}/"] },
  expo,
  {
    settings: {
      "import/ignore": ["node_modules"],
      "import/resolver": { typescript: { project: "apps/mobile/tsconfig.json" } },
    },
    rules: {
      // The compiler checks these.
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [...featureZones("apps/server/src"), ...featureZones("apps/mobile")],
        },
      ],
    },
  },
  {
    files: ["{apps,packages}/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["packages/domain/src/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "Rules take the time as an argument.",
        },
      ],
    },
  },
  {
    // These work in Node and in a browser, so no test would catch them.
    files: ["apps/mobile/{app,common,modules}/**", "packages/domain/src/**"],
    ignores: [...TESTS, "**/*.web.*"],
    rules: {
      "no-restricted-properties": [
        "error",
        ...[
          "toSorted",
          "groupBy",
          "PluralRules",
          "RelativeTimeFormat",
          "ListFormat",
          "Segmenter",
          "supportedValuesOf",
        ].map((property) => ({ property, message: "A phone's JavaScript engine may lack it." })),
      ],
      "no-restricted-imports": [
        "error",
        { name: "expo-notifications", message: "Its index throws in Expo Go on Android. Import by file." },
      ],
    },
  },
  {
    files: ["apps/mobile/{app,common,modules}/**"],
    ignores: [...TESTS, "apps/mobile/common/theme/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        takeFromTheme("Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]", "colours"),
        takeFromTheme("Property[key.name=/^font(Size|Family|Weight)$/] > Literal", "type"),
        takeFromTheme(
          "Property[key.name=/^(padding|margin|gap|rowGap|columnGap|border.*Radius)/] > Literal[value>0]",
          "spacing and radii",
        ),
      ],
    },
  },
]);
