export default {
  '(app)/(tabs)/index': { url: '/', expectedText: 'No runs yet' },
};
