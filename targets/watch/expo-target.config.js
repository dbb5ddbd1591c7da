const { require: requireTypeScript } = require('tsx/cjs/api')

const { PALETTES } = requireTypeScript('../../components/ui/tokens.ts', module.filename)

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'ClamourWatch',
  displayName: 'Clamour',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/images/icon.png',
  colors: {
    $accent: PALETTES.dark.primary,
    text: PALETTES.dark.foreground,
    mutedText: PALETTES.dark['muted-foreground'],
    card: PALETTES.dark.card,
    success: PALETTES.dark.success,
  },
}
