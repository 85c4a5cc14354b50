.layer {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.floatingButton {
  position: absolute;
  touch-action: none;
}

.floatingButton:active > * {
  scale: 0.92;
}

.touchMark {
  fill: none;
  stroke: #ff7a33;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.touchMark[data-held='false'] {
  animation: fadeOut 700ms forwards;
}

.touchMark path {
  vector-effect: non-scaling-stroke;
}

.trail {
  stroke-opacity: 0.7;
  stroke-width: 8px;
}

.halo {
  stroke-opacity: 0.45;
  stroke-width: 44px;
}

.fingertip {
  stroke: #fff;
  stroke-width: 14px;
}

@keyframes fadeOut {
  to {
    opacity: 0;
  }
}
