import { Refusal } from '../errors.js';

export function refusalOfIssue(issue) {
  const bound = issue.maximum ?? issue.minimum;
  return new Refusal(issue.message, {
    field: issue.path.join('.') || undefined,
    params: issue.params ?? (bound === undefined ? undefined : { limit: Number(bound) }),
  });
}

/** Gives the clean value, or throws the refusal for the first fault. */
export function validate(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) throw refusalOfIssue(result.error.issues[0]);
  return result.data;
}
