// The profile that Metro uses for the phones, which transforms far less than the default one.
const PRESET_OPTIONS = { unstable_transformProfile: 'hermes-stable', enableBabelRuntime: false };

module.exports = {
  presets: [['babel-preset-expo', PRESET_OPTIONS]],
  overrides: [
    {
      // Jest loads every module again for each test file, so a module loads only once it is used.
      // Modules in test/ register hooks, which Jest accepts only before the first test starts.
      exclude: '..',
      presets: [['babel-preset-expo', { ...PRESET_OPTIONS, lazyImports: () => true }]],
    },
  ],
};
