import {useEffect, useImperativeHandle, useRef} from 'react';
import type {FrameProps} from './bridge';

const MapFrame = ({title, onMessage, ref}: FrameProps) => {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      send: json =>
        frame.current?.contentWindow?.postMessage(json, location.origin),
    }),
    [],
  );
  useEffect(() => {
    const listener = ({source, origin, data}: MessageEvent<string>) => {
      if (
        source === frame.current?.contentWindow &&
        origin === location.origin
      ) {
        onMessage(data);
      }
    };
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, [onMessage]);
  return (
    <iframe ref={frame} title={title} src="/map.html" style={styles.frame} />
  );
};

const styles = {
  frame: {position: 'absolute', width: '100%', height: '100%', border: 0},
} as const;

export default MapFrame;
