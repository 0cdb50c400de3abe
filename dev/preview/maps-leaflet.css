/* In place of Leaflet's own style sheet, whose images Metro cannot load and warns about. */
.leaflet-container {
  overflow: hidden;
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.leaflet-pane,
.leaflet-pane > *,
.leaflet-tile-container,
.leaflet-tile {
  position: absolute;
  top: 0;
  left: 0;
}

.leaflet-pane {
  z-index: 0;
}

.leaflet-zoom-animated {
  transform-origin: 0 0;
}

.leaflet-zoom-anim .leaflet-zoom-animated {
  transition: transform 0.25s ease-out;
}

/* The icon is the touch target. The marker's own view, which may be larger, is centred on it. */
.marker {
  display: flex;
  align-items: center;
  justify-content: center;
  border-radius: 50%;
  cursor: pointer;
}

.marker * {
  pointer-events: none !important;
}

.leaflet-control-attribution {
  position: absolute;
  bottom: var(--covered-bottom);
  margin: 3px 16px;
  color: #85878d;
  font: 9px sans-serif;
}
