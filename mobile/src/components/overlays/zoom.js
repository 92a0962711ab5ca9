// A view is `{scale, x, y}`: how much a picture is enlarged, and how far its middle has moved.
// Points are measured from the middle of its frame.

export const WHOLE = { scale: 1, x: 0, y: 0 };
export const MOST_SCALE = 6;

const MIDDLE = { x: 0, y: 0 };
const within = (value, least, most) => Math.min(Math.max(value, least), most);

/** Enlarges by `factor`, and brings what lay under `from` under `to`. The frame stays covered. */
export function zoomed(view, frame, factor, from = MIDDLE, to = from) {
  const scale = within(view.scale * factor, 1, MOST_SCALE);
  const shift = (axis, length) => {
    const slack = (length * (scale - 1)) / 2;
    return within(to[axis] - ((from[axis] - view[axis]) * scale) / view.scale, -slack, slack);
  };
  return { scale, x: shift('x', frame.width), y: shift('y', frame.height) };
}

/** Where one or two fingers hold a frame that fills the window, and how far apart they are. */
export function gripOf([one, other = one], frame) {
  return {
    x: (one.pageX + other.pageX - frame.width) / 2,
    y: (one.pageY + other.pageY - frame.height) / 2,
    spread: Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY),
  };
}
