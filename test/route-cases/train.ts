export default {
  '(app)/(tabs)/train': { url: '/train', expectedText: 'No training yet' },
};
