/** The link to a registered screen's `path`. Its optional parts are left out, and `id` fills the rest. */
export function linkTo(path, id) {
  const required = path.replace(/\/:\w+\?/g, '');
  if (required.includes(':') && !id) throw new Error(`This test needs an id for ${path}.`);
  return `/${required.replace(/:\w+/g, id)}`;
}
