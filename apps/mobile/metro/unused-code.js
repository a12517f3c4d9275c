// Metro keeps all that a package's index re-exports. These parts are never run, so they are bundled
// as empty modules. `from` is the importing file and `parts` the imported, both below node_modules.

const EVERYWHERE = [
  // Other languages (English is imported separately), and the tools that compile and convert schemas.
  {
    from: /^zod\//,
    parts: /^zod\/v4\/(locales\/index|\w+\/(compile|serialize|deserialize|from-json-schema))\./,
  },
];

const ON_THE_WEB = [
  // Babel points each `import` from react-native at the part itself, so the app can still use all
  // of these. Only CommonJS packages, expo-router and FlashList, go through the index.
  {
    from: /^react-native-web\/dist\/index\.js/,
    parts:
      /\/exports\/(\w+List|Touchable\w*|Button|CheckBox|Clipboard|ImageBackground|LayoutAnimation|PanResponder|Picker|ProgressBar|Share|Switch|Vibration)\//,
  },
  { from: /^react-native-web\/.*\/Animated\.js/, parts: /\/Animated(Flat|Section)List\.js/ },
  // The navigators' own headers, tab items and drawer items. The app draws its own.
  {
    from: /^@react-navigation\//,
    parts:
      /\/(Header|Header(BackButton|Button|SearchBar)|Badge|Button|PlatformPressable|(BottomTab|Drawer)Item)\.js/,
  },
  // expo-router has a container of its own.
  { from: /^@react-navigation\/native\//, parts: /\/NavigationContainer\.js/ },
  // The site map, which `app.config.ts` switches off, and iOS's link previews and toolbars.
  {
    from: /^expo-router\//,
    parts: /\/(Sitemap|LinkWithPreview|HrefPreview|stack-utils\/toolbar\/index)\.js/,
  },
  // Pictures have no blurred placeholders, and nothing is encrypted in the app.
  { from: /^expo-image\//, parts: /\/(blurhash\/decode|thumbhash)\.ts/ },
  { from: /^expo-crypto\//, parts: /\/aes\// },
  // Rules that `rules/markdown.ts` leaves switched off.
  {
    from: /^markdown-it\//,
    parts:
      /\/rules_\w+\/(code|entity|hr|html_\w+|image|lheading|reference|replacements|smartquotes|table)\.mjs/,
  },
  // Texts come from `useTranslation`. ESLint refuses the rest.
  { from: /^react-i18next\//, parts: /\/((Icu)?Trans(WithoutContext)?|(use|with)SSR)\.js/ },
  // Only the server writes JSON Schema. A schema's `maxLength`, `minValue` and the like go with it.
  { from: /^zod\//, parts: /json-schema|\/(deep-partial|in-out)\./ },
  // Streams, lists of queries, and storing each query apart.
  {
    from: /^@tanstack\//,
    parts: /\/(streamedQuery|queriesObserver|use(Suspense)?Queries|createPersister)\.js/,
  },
];

function belowNodeModules(file) {
  return file.replaceAll('\\', '/').split('/node_modules/').at(-1);
}

function isUnused({ importer, file, platform }) {
  const rules = platform === 'web' ? [...EVERYWHERE, ...ON_THE_WEB] : EVERYWHERE;
  return rules.some(
    ({ from, parts }) =>
      from.test(belowNodeModules(importer)) && parts.test(belowNodeModules(file)),
  );
}

module.exports = { isUnused };
