module.exports = (api) => {
  api.cache(true)
  return {
    // Assigning `__esModule` is smaller than defining it. `constantReexports` would save more, but
    // nitro-core re-exports a binding that it assigns later.
    assumptions: { enumerableModuleMeta: true },
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  }
}
