const TIMEOUTS = { call: 20_000, photo: 300_000 };
const LONGEST_SIDE = 1800;

export const linkCode = location.hash.slice(1);

// A cheap phone's clock is often wrong, so times go by the server's.
let clockLag = 0;
export const serverNow = () => new Date(Date.now() + clockLag).toISOString();

export const newKey = () => crypto.getRandomValues(new Uint32Array(4)).join('-');

/** Gives `{ reply }`, `{ refusal }` with its code, or `{}` if the call is worth trying again. */
export async function call(method, path, body, key) {
  const isForm = body instanceof FormData;
  const stop = new AbortController();
  const timer = setTimeout(() => stop.abort(), isForm ? TIMEOUTS.photo : TIMEOUTS.call);
  try {
    const response = await fetch(`../api/driver/${path}`, {
      method,
      headers: { Authorization: `Bearer ${linkCode}`, ...(key && { 'Idempotency-Key': key }) },
      body: isForm ? body : JSON.stringify(body),
      signal: stop.signal,
    });
    const answer = await response.json();
    const time = Date.parse(response.headers.get('Server-Time'));
    if (!time || response.status === 429 || response.status >= 500) return {};
    clockLag = time - Date.now();
    return response.ok ? { reply: answer } : { refusal: answer.error.code };
  } catch {
    return {};
  } finally {
    clearTimeout(timer);
  }
}

/** A camera's photo, small enough for a weak signal and for the browser's storage, as a data URL. */
export async function shrink(file) {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  const scale = Math.min(1, LONGEST_SIDE / Math.max(image.width, image.height));
  const size = { width: image.width * scale, height: image.height * scale };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d').drawImage(image, 0, 0, size.width, size.height);
  return canvas.toDataURL('image/jpeg', 0.7);
}

export async function proofForm({ photo, at }) {
  const form = new FormData();
  form.set('at', at);
  form.set('file', await (await fetch(photo)).blob(), 'proof.jpg');
  return form;
}
