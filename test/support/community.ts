export const PERSON = {
  id: 'person',
  displayName: 'Trail Runner',
  avatarUrl: null,
  isFollowed: false,
  followsCaller: true,
};

export const CLUB = {
  id: 'club',
  name: 'Harbour Harriers',
  description: 'Tuesdays at seven',
  ownerId: PERSON.id,
  memberCount: 2,
  isMember: true,
};

export const POST = {
  id: 'post',
  author: PERSON,
  club: CLUB,
  text: 'Easy miles',
  images: [{ id: 'image', url: '/post-images/image', width: 1440, height: 960 }],
  run: {
    id: 'run',
    title: 'Morning run',
    localDate: '2026-03-09',
    distanceM: 5200,
    durationS: 1560,
    elevGainM: 12,
    polylines: ['n~sfD_ejd\\nbA?'],
  },
  likeCount: 2,
  isLiked: false,
  commentCount: 1,
  createdAt: '2026-03-09T09:00:00.000Z',
};
