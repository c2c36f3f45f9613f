export default {
  '(app)/(tabs)/community': { url: '/community', expectedText: 'No posts yet' },
};
