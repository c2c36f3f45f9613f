import { CLUB, PERSON, POST } from '../support/community';
import { createPage } from '../support/fake-api';

const responses = {
  'GET /feed': createPage([POST]),
  'GET /posts/post': POST,
  'GET /posts/post/comments': createPage([
    { id: 'comment', author: PERSON, text: 'Well run', createdAt: POST.createdAt },
  ]),
  'GET /people': createPage([PERSON]),
  'GET /people/person': {
    ...PERSON,
    isBlocked: false,
    followerCount: 1200,
    followingCount: 3,
    postCount: 1,
    createdAt: POST.createdAt,
  },
  'GET /people/person/followers': createPage([PERSON]),
  'GET /me/blocks': createPage([PERSON]),
  'GET /clubs/club': CLUB,
  'GET /clubs/club/members': createPage([PERSON]),
};

export default {
  '(app)/(tabs)/community': { url: '/community', responses, expectedText: POST.text },
  '(app)/discover': { url: '/discover', responses, expectedText: PERSON.displayName },
  '(app)/posts/new': { url: '/posts/new?clubId=club', responses, expectedText: CLUB.name },
  '(app)/posts/[id]': { url: '/posts/post', responses, expectedText: 'Well run' },
  '(app)/people/[id]/index': { url: '/people/person', responses, expectedText: '1,200' },
  '(app)/people/[id]/follows': {
    url: '/people/person/follows',
    responses,
    expectedText: 'Follows you',
  },
  '(app)/clubs/new': { url: '/clubs/new', expectedText: 'Create club' },
  '(app)/clubs/[id]/index': { url: '/clubs/club', responses, expectedText: CLUB.description },
  '(app)/clubs/[id]/edit': { url: '/clubs/club/edit', responses, expectedText: 'Save' },
  '(app)/clubs/[id]/members': { url: '/clubs/club/members', responses, expectedText: 'Club owner' },
  '(app)/settings/blocked': { url: '/settings/blocked', responses, expectedText: 'Unblock' },
  '(app)/settings/delete-account': {
    url: '/settings/delete-account',
    responses: { 'GET /earnings/balances': { items: [] } },
    expectedText: 'Deleted for good',
  },
  privacy: { url: '/privacy', user: null, expectedText: 'Your selfie' },
};
