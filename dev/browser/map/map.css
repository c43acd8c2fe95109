.map,
.map > .maplibregl-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.map .maplibregl-marker * {
  display: block;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.map .puck {
  z-index: 1;
  pointer-events: none;
}

.map .no-imagery {
  position: absolute;
  display: grid;
  place-content: end center;
  margin: 0;
  padding: 8px;
  color: #fff;
  font-size: 12px;
  text-align: center;
  text-shadow: 0 0 4px #000;
  pointer-events: none;
}
