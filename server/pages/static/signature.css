.signature-pad {
  max-width: 32rem;
}
.signature-pad svg {
  display: block;
  width: 100%;
  border: 1px solid var(--field-border);
  border-radius: 0.5rem;
  background: #fff;
  cursor: crosshair;
  touch-action: none;
}
.signature-pad line {
  stroke: var(--field-border);
}
.signature-pad p {
  margin: 0.25rem 0 0;
  font-size: 0.875rem;
}
.signature-pad-heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-weight: 500;
}
.signature-pad-heading button {
  flex: none;
  min-height: 3rem;
  padding: 0 0.5rem;
  border: 0;
  background: none;
  color: var(--action);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.signature-ink {
  fill: none;
  stroke: #111827;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.signature-consent {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  margin: 1rem 0;
  font-size: 0.875rem;
}
.signature-consent input {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  margin: 0;
  accent-color: var(--action);
}
.signature-view {
  margin: 1rem 0 0;
}
.signature-view svg {
  display: block;
  width: 100%;
  height: 5rem;
}
.signature-view p {
  margin: 0;
  color: var(--title);
  font-size: 1.375rem;
  font-weight: 700;
}
.signature-view figcaption {
  margin-top: 0.25rem;
  padding-top: 0.25rem;
  border-top: 1px solid var(--field-border);
  font-size: 0.875rem;
}
