module.exports = {
  forbidden: [
    { name: 'no-module-cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-directory-cycle',
      severity: 'error',
      scope: 'folder',
      from: {},
      to: { circular: true },
    },
  ],
  options: {
    exclude: '^(node_modules|generated|build|assets|ios|android)/',
    tsConfig: { fileName: 'tsconfig.json' },
    // Type-only imports count too.
    tsPreCompilationDeps: true,
  },
};
