import { memo, useLayoutEffect, useMemo, useRef } from 'react';
import { MINUTE } from '#domain/time.js';
import { serverNow } from '../../state/serverClock';

const Drawn = memo(function Drawn({ Row, minute: _minute, ...props }) {
  return <Row {...props} />;
});

/**
 * Draws a list's row again only when its props change, or when the minute has, since its words may
 * go by the clock. A new handler is no change: the row calls the latest.
 */
export function SteadyRow({ children: { type, props, key } }) {
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });
  const names = Object.keys(props)
    .filter((name) => /^on[A-Z]/.test(name) && props[name])
    .join();
  const handlers = useMemo(() => {
    const handlerOf = (name) => [name, (...args) => latest.current[name](...args)];
    return Object.fromEntries(names.split(',').filter(Boolean).map(handlerOf));
  }, [names]);
  const minute = Math.floor(Date.parse(serverNow()) / MINUTE);
  return <Drawn key={key} Row={type} minute={minute} {...props} {...handlers} />;
}
