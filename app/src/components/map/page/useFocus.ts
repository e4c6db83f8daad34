import L from 'leaflet';
import {useEffect, useRef} from 'react';
import type {Focus} from '../bridge';
import {centreOf} from './leaflet';

const MAX_FIT_ZOOM = 17;
const EDGE = 8;
/** A marker's label stands above its point, and is wider. */
const LABEL_ROOM = {side: 76, top: 92, bottom: 28};

const boundsOf = ({circles}: Focus) =>
  circles.reduce(
    (all, circle) => all.extend(centreOf(circle).toBounds(2 * circle.radiusM)),
    L.latLngBounds([]),
  );

function paddingFor(map: L.Map, {circles}: Focus) {
  const {x, y} = map.getSize();
  if (circles.every(({radiusM}) => radiusM > 0)) {
    return {
      paddingTopLeft: L.point(EDGE, EDGE),
      paddingBottomRight: L.point(EDGE, EDGE),
    };
  }
  const side = Math.min(LABEL_ROOM.side, x / 3);
  return {
    paddingTopLeft: L.point(side, Math.min(LABEL_ROOM.top, y / 2)),
    paddingBottomRight: L.point(side, Math.min(LABEL_ROOM.bottom, y / 8)),
  };
}

function isInView(map: L.Map, focus: Focus) {
  const bounds = boundsOf(focus);
  const {paddingTopLeft, paddingBottomRight} = paddingFor(map, focus);
  // Less room than a fit leaves, so that a tracker at the edge does not refit with every fix.
  const inner = L.bounds(
    paddingTopLeft.multiplyBy(0.75),
    map.getSize().subtract(paddingBottomRight.multiplyBy(0.75)),
  );
  return [bounds.getNorthWest(), bounds.getSouthEast()].every(corner =>
    inner.contains(map.latLngToContainerPoint(corner)),
  );
}

/** Fits what the app asks for, and keeps it in view until the user takes the map over. */
export function useFocus(map: L.Map, focus: Focus | null): void {
  const fittedKey = useRef<string | null>(null);
  const isTakenOver = useRef(false);
  const isFitting = useRef(false);

  useEffect(() => {
    const onMoveStart = () => {
      isTakenOver.current ||= !isFitting.current;
    };
    map.on('movestart zoomstart', onMoveStart);
    return () => {
      map.off('movestart zoomstart', onMoveStart);
    };
  }, [map]);

  useEffect(() => {
    const fit = (isResized: boolean) => {
      const {clientWidth, clientHeight} = map.getContainer();
      // A screen that lies beneath another has no size.
      if (clientWidth === 0 || clientHeight === 0) {
        return;
      }
      isFitting.current = true;
      const sizeBefore = map.getSize();
      map.invalidateSize({animate: false});
      if (focus && focus.circles.length > 0) {
        const isNew = focus.key !== fittedKey.current;
        const mayFollow =
          !isTakenOver.current || (focus.alwaysInView && !isResized);
        if (
          isNew ||
          (mayFollow &&
            (!sizeBefore.equals(map.getSize()) || !isInView(map, focus)))
        ) {
          map.fitBounds(boundsOf(focus), {
            ...paddingFor(map, focus),
            maxZoom: MAX_FIT_ZOOM,
            animate: false,
          });
          fittedKey.current = focus.key;
          isTakenOver.current = false;
        }
      }
      isFitting.current = false;
    };
    const onResize = () => fit(true);
    fit(false);
    window.addEventListener('resize', onResize);
    return () => window.removeEventListener('resize', onResize);
  }, [map, focus]);
}
