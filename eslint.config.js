const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];

/** Directories of src/, from the top layer down. A layer imports only its own and those below it. */
const LAYERS = [
  ['navigation', 'screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services'],
  ['database', 'api', 'platform'],
  ['domain'],
];

/** The generated item model is plain data and schemas, so every layer may import it. */
const GENERATED_MODEL_PATTERN = '@/api/generated/(constants|zod)\\.gen$';

const COMMON_IMPORT_RESTRICTIONS = [
  { regex: '^(\\.{1,2}/)+(dev|e2e|scripts|benchmarks)/', message: 'Phone code must not import development tooling.' },
  {
    regex: '^(date-fns|date-fns/locale|@expo/vector-icons|@expo-google-fonts/[^/]+)$',
    allowTypeImports: true,
    message: 'Metro bundles the whole package index. Import a subpath, such as date-fns/addDays.',
  },
  {
    regex: '^zod(?!/v3$)',
    message: 'Import zod/v3. The other entry points add 0.5 MB of locales and JSON Schema code to the bundle.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_MISSING_PROPERTIES = [
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'DisplayNames',
    'ListFormat',
    'Segmenter',
    'Locale',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Iterator', property: 'from' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Uint8Array', property: 'fromHex' },
  { property: 'toBase64' },
  { property: 'toHex' },
  { property: 'toSorted' },
];

const ITERATOR_SOURCES = '/^(keys|values|entries|matchAll)$/';
const ITERATOR_HELPERS = '/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/';

const COMMON_SYNTAX_RESTRICTIONS = [
  {
    // `Object.keys` and its siblings return arrays.
    selector: `MemberExpression[object.callee.property.name=${ITERATOR_SOURCES}][object.callee.object.name!='Object'][property.name=${ITERATOR_HELPERS}]`,
    message: 'Hermes has no iterator helpers. Copy the iterator with Array.from first.',
  },
  {
    selector:
      "Literal[regex.flags=/v/], :matches(NewExpression, CallExpression)[callee.name='RegExp'][arguments.1.value=/v/]",
    message: 'Hermes does not implement the v flag of regular expressions.',
  },
  {
    selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
    message: 'Phone code has no web branch. Inject an adapter through Platform.',
  },
  {
    selector: "MemberExpression[object.callee.property.name='NumberFormat'][property.name='formatToParts']",
    message: 'Hermes on iOS does not implement NumberFormat.formatToParts.',
  },
];

const COLOR_LITERAL_RESTRICTION = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
  message: 'Use a colour token from src/theme/.',
};

const TEXT_PROP_PATTERN = '/^(aria-label|label|title|subtitle|message|placeholder|hint|description)$/';
const UNTRANSLATED_TEXT_RESTRICTION = {
  selector: [
    'JSXText[value=/[A-Za-z]{2}/]',
    'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]{2}/]',
    `JSXAttribute[name.name=${TEXT_PROP_PATTERN}] > Literal[value=/[A-Za-z]{2}/]`,
  ].join(', '),
  message: 'Text that users see must come from a catalogue, through t().',
};

function buildDirectoryPattern(directories) {
  return `^(@/|(\\.\\./)+)(${directories.join('|')})(/|$)`;
}

function buildImportRule(restrictions) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [...COMMON_IMPORT_RESTRICTIONS, ...restrictions] },
    ],
  };
}

function listLayerRestrictions(directory, layerIndex) {
  const restrictions = [];
  if (layerIndex > 0) {
    restrictions.push({
      regex: `^(?!${GENERATED_MODEL_PATTERN})${buildDirectoryPattern(LAYERS.slice(0, layerIndex).flat())}`,
      allowTypeImports: directory !== 'domain',
      message: `src/${directory}/ must not import a higher layer.`,
    });
  }
  if (directory === 'screens' || directory === 'components') {
    restrictions.push(
      {
        regex: buildDirectoryPattern(['services', 'database', 'api']),
        allowTypeImports: true,
        message: 'Screens and components reach services through hooks.',
      },
      { regex: '^react-native$', importNames: ['Alert', 'Modal'], message: 'Use useSheets from the design system.' },
      { regex: '^@tanstack/react-query$', importNames: ['useMutation'], message: 'Use useAction.' },
      { regex: '^react-hook-form$', importNames: ['useForm'], message: 'Use useForm from src/hooks/.' },
    );
  }
  if (directory === 'domain') {
    restrictions.push({
      regex: `^(react|expo|axios|drizzle)|${buildDirectoryPattern(['i18n', 'theme'])}`,
      message: 'Domain code is pure: no UI, I/O or translation.',
    });
  }
  return restrictions;
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '.cache/',
    'android/',
    'ios/',
    'coverage/',
    'server/',
    'playwright-report/',
    'test-results/',
    'src/api/generated/',
  ]),
  expoConfig,
  {
    // tsc reports these, and the rules would parse every imported package again.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    // Playwright reads a fixture's dependencies from its destructuring pattern, and Metro never bundles this code.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...buildImportRule([]),
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', ...COMMON_SYNTAX_RESTRICTIONS],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...COMMON_SYNTAX_RESTRICTIONS,
        COLOR_LITERAL_RESTRICTION,
        UNTRANSLATED_TEXT_RESTRICTION,
      ],
    },
  },
  {
    // React Navigation's `getComponent` must return synchronously, so a screen is loaded at first use with `require`.
    files: ['src/navigation/*.tsx'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  LAYERS.flatMap((directories, layerIndex) =>
    directories.map((directory) => ({
      files: [`src/${directory}/**/*.{ts,tsx}`],
      ignores: TEST_FILES,
      rules: buildImportRule(listLayerRestrictions(directory, layerIndex)),
    })),
  ),
]);
