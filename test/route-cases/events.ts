export default {
  '(app)/(tabs)/photos': { url: '/photos', expectedText: 'No events yet' },
};
