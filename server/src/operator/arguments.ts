import { Argument, InvalidArgumentError } from 'commander';
import { idSchema } from '../http/validation.js';

export const idArgument = new Argument('<id>', 'an id from the list command').argParser((text) => {
  const id = idSchema.safeParse(text.trim()).data;
  if (!id) throw new InvalidArgumentError('Expected a UUID.');
  return id;
});
