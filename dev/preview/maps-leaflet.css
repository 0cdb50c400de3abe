/* The icon is the touch target. The marker's own view, which may be larger, is centred on it. */
.leaflet-marker-icon.marker {
  display: flex;
  align-items: center;
  justify-content: center;
  border-radius: 50%;
}

.marker * {
  pointer-events: none !important;
}

.leaflet-container .leaflet-bottom {
  bottom: var(--covered-bottom);
}

.leaflet-container .leaflet-control-attribution {
  margin: 2px 12px;
  background: none;
  color: #85878d;
  font-size: 9px;
}
