.estimate-form .introduction {
  margin: 0 0 1rem;
}
.estimate-form fieldset {
  min-width: 0;
  margin: 0.75rem 0 0;
  padding: 0;
  border: 0;
}
.estimate-form legend {
  padding: 0;
  font-weight: 500;
}
.estimate-form .button {
  width: 100%;
}
.estimate-form input[aria-invalid='true'] {
  border-color: var(--danger);
}
.estimate-form .field-pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(18rem, 100%), 1fr));
  column-gap: 0.75rem;
}
.estimate-form .field-note {
  margin: 0.25rem 0 0;
  font-size: 0.875rem;
}
.estimate-form .choice {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 3rem;
  margin: 0.375rem 0 0;
  padding: 0.5rem 0.75rem;
  border: 1px solid var(--border);
  border-radius: 0.5rem;
  cursor: pointer;
}
.estimate-form .choice:has(:checked) {
  border-color: var(--action);
  background: var(--tint);
}
.estimate-form .choice input {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  margin: 0;
  accent-color: var(--action);
}
.estimate-form .choice small {
  display: block;
  font-size: 0.875rem;
  font-weight: 400;
}
.estimate-form .honeypot {
  display: none;
}
.form-alert {
  padding: 0.75rem;
  border: 1px solid var(--danger);
  border-radius: 0.75rem;
  background: var(--surface);
  color: var(--danger);
}
.estimate-receipt {
  padding-block: 2rem;
  text-align: center;
}
.estimate-receipt svg {
  width: 4rem;
  padding: 0.75rem;
  border-radius: 50%;
  background: var(--tint);
  fill: none;
  stroke: var(--action);
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}
