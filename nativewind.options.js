const path = require('node:path');

module.exports = {
  input: path.join(__dirname, 'global.css'),
  configPath: path.join(__dirname, 'tailwind.config.ts'),
  // The default of 14 would make `h-11` smaller than a 44-point touch target.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
