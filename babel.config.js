module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles the SQLite migrations, as Drizzle's guide for Expo describes.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
