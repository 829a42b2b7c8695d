/* Every tone of the paint derives from --paint, which render.js sets. */
body {
  --light: oklch(from var(--paint) calc(l + 0.18) calc(c * 0.95) h);
  --glint: oklch(from var(--paint) calc(l * 0.3 + 0.7) calc(c * 0.25) h);
  --shade: oklch(from var(--paint) calc(l * 0.68) calc(c * 0.8) h);
  --dark: oklch(from var(--paint) calc(l * 0.42) calc(c * 0.45) h);
  margin: 0;
}

body > svg {
  position: fixed;
  width: 100%;
  height: 100%;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.line {
  fill: none;
}

.seam {
  fill: none;
  stroke: var(--dark);
  stroke-width: 0.55;
  opacity: 0.85;
}

.blur-1 {
  filter: url(#blur-1);
}

.blur-3 {
  filter: url(#blur-3);
}

.blur-7 {
  filter: url(#blur-7);
}
