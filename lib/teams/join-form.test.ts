import { createInvitation, joinFormSchema } from './join-form';

it.each(['ABCD-1234', ' ABCD 1234\n', 'ABCD–1234', createInvitation('The code 10K', 'ABCD1234')])(
  'reads the code in %j',
  (code) => {
    expect(joinFormSchema.parse({ code }).code).toBe('ABCD1234');
  },
);

it.each(['', 'ABCD-123', 'ABCD-12345'])('refuses %j', (code) => {
  expect(joinFormSchema.safeParse({ code }).success).toBe(false);
});
