export const RUNNER = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'runner@splitframe.test',
  displayName: 'Test Runner',
  roles: ['runner'],
  units: 'km',
  subscription: null,
  createdAt: '2026-01-01T00:00:00.000Z',
};

export const PHOTOGRAPHER = {
  ...RUNNER,
  id: '00000000-0000-4000-8000-000000000002',
  email: 'photographer@splitframe.test',
  displayName: 'Test Photographer',
  roles: ['photographer'],
};

export const NEW_USER = { ...RUNNER, displayName: '', roles: [] };
