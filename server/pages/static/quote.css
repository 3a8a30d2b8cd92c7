.quote-banner {
  margin: 0 0 0.75rem;
  padding: 0.75rem 1rem;
  border-radius: 0.75rem;
  background: #fef3c7;
  color: #78350f;
  font-weight: 600;
}
.quote-banner.accepted {
  background: #d1fae5;
  color: #065f46;
}
.quote-banner.refused {
  background: #fee2e2;
  color: #991b1b;
}
.quote-heading p,
.quote-section {
  margin: 0.25rem 0;
}
.quote-heading nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1.5rem;
  margin-bottom: -0.75rem;
}
.quote-heading a,
.quote-replies summary {
  padding: 0.75rem 0;
  color: var(--action);
  font-weight: 600;
  cursor: pointer;
}
.quote-text {
  margin: 0.5rem 0;
  white-space: pre-line;
}
.quote-photos {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 0.75rem;
}
.quote-photos figure {
  margin: 0;
  font-size: 0.875rem;
}
.quote-photos img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 0.5rem;
  background: var(--page);
  object-fit: contain;
}
.quote-choices fieldset {
  min-width: 0;
  margin-inline: 0;
}
/* A floated legend is laid out inside the card instead of on its border. */
.quote-choices legend {
  float: left;
  width: 100%;
  padding: 0;
}
.quote-choices legend + * {
  clear: both;
}
.quote-choices input {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  margin: 0;
  accent-color: var(--action);
}
.quote-tiers {
  display: grid;
  gap: 0.5rem;
}
.quote-tier {
  display: flex;
  flex-wrap: wrap;
  align-content: start;
  align-items: center;
  gap: 0.25rem 0.5rem;
  margin: 0;
  padding: 0.75rem;
  border: 2px solid var(--border);
  border-radius: 0.75rem;
  font-weight: 400;
  cursor: pointer;
}
.quote-tier:has(:checked) {
  border-color: var(--action);
  background: var(--page);
}
.quote-tier b {
  margin-left: auto;
  color: var(--title);
}
.quote-tier :is(span, small) {
  width: 100%;
}
.quote-tier mark {
  padding: 0.2rem 0.5rem;
  border-radius: 1rem;
  background: var(--tint);
  color: var(--action);
  font-size: 0.75rem;
  font-weight: 600;
}
:is(.quote-tier, .quote-line) small {
  display: block;
  color: var(--secondary);
  font-size: 0.875rem;
}
.quote-line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 0.75rem;
  min-height: 3rem;
  margin: 0.25rem 0;
  font-weight: 400;
}
.quote-line > :nth-last-child(2) {
  flex: 1 1 5rem;
}
.quote-line > :last-child,
.quote-summary dd {
  margin-left: auto;
  white-space: nowrap;
}
.quote-summary {
  margin: 0.5rem 0 0;
  padding-top: 0.5rem;
  border-top: 1px solid var(--border);
}
.quote-summary div {
  display: flex;
  flex-wrap: wrap;
  gap: 0 0.75rem;
}
.quote-total {
  color: var(--title);
  font-size: 1.375rem;
  font-weight: 700;
}
.quote-running-total {
  position: sticky;
  bottom: 0.5rem;
  display: grid;
  gap: 0.5rem;
  margin-bottom: 0.75rem;
  padding: 0.75rem var(--gutter);
  border-radius: 0.75rem;
  background: var(--action);
  color: #fff;
}
.quote-running-total p {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  margin: 0;
}
.quote-running-total strong {
  font-size: min(1.375rem, 10vw);
}
.quote-running-total [hidden] {
  display: none;
}
.quote-submit {
  width: 100%;
  margin: 0.75rem 0 0.25rem;
  padding: 0.5rem;
}
.quote-replies {
  padding-block: 0.25rem;
}
.quote-replies form {
  padding-bottom: 0.5rem;
}
@media (min-width: 42rem) {
  .quote-tiers {
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
  }
  .quote-tier b {
    width: 100%;
    font-size: 1.25rem;
  }
}
