html,
body,
#map {
  height: 100%;
  margin: 0;
}

#map {
  background: transparent;
  font-family: system-ui, sans-serif;
}

#map .leaflet-bar a {
  width: 44px;
  height: 44px;
  line-height: 44px;
}

/* Fingers pinch, so the zoom buttons would only cover the map. */
@media (pointer: coarse) {
  .leaflet-control-zoom {
    display: none;
  }
}

.centre-handle {
  display: grid;
  place-items: center;
}
