:root {
  --page: #f2f6ff;
  --surface: #fff;
  --border: #e5e7eb;
  --field-border: #6b7280;
  --title: #111827;
  --body: #1f2937;
  --secondary: #4b5563;
  --action: #1e40af;
  --tint: #dbeafe;
  --danger: #b91c1c;
  /* In pixels, so that large text does not also narrow the page. */
  --gutter: 16px;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--body);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
.masthead-content,
.company-details {
  max-width: var(--content-width, 45rem);
  margin: 0 auto;
  padding: var(--gutter);
}
h1,
h2 {
  margin: 0 0 0.5rem;
  color: var(--title);
  line-height: 1.25;
}
h1 {
  font-size: 1.375rem;
}
h2 {
  font-size: 1.125rem;
}
a {
  color: var(--action);
}
label {
  display: block;
  margin: 0.75rem 0 0.25rem;
  font-weight: 500;
}
input:not([type='checkbox'], [type='radio']),
select,
textarea {
  width: 100%;
  min-height: 3rem;
  padding: 0.625rem 0.75rem;
  border: 1px solid var(--field-border);
  border-radius: 0.5rem;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
::file-selector-button {
  margin-right: 0.75rem;
  padding: 0.375rem 0.75rem;
  border: 0;
  border-radius: 0.5rem;
  background: var(--tint);
  color: var(--action);
  font: inherit;
  font-weight: 600;
}
.masthead {
  padding: 0.5rem 0;
  border-radius: 0 0 1.25rem 1.25rem;
  background: var(--action) linear-gradient(#2563eb, var(--action));
  color: #fff;
}
.masthead-content {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.75rem;
}
.logo {
  max-width: 6rem;
  height: 3rem;
  padding: 0.25rem;
  border-radius: 0.5rem;
  background: #fff;
  object-fit: contain;
}
.brand {
  flex: 1;
  max-width: 100%;
  margin: 0;
  font-size: clamp(1.0625rem, 5.2vw, 1.375rem);
  font-weight: 700;
  line-height: 1.25;
  /* The row wraps before a word of the name is broken. */
  overflow-wrap: break-word;
}
.call-link {
  padding: 0.75rem 1rem;
  border-radius: 0.75rem;
  background: #fff;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}
@media (max-width: 40rem) {
  .call-number {
    display: none;
  }
}
.company-details {
  padding-top: 0;
  color: var(--secondary);
  font-size: 0.875rem;
  text-align: center;
  white-space: pre-line;
}
.card {
  margin-bottom: 0.75rem;
  padding: var(--gutter);
  border: 1px solid var(--border);
  border-radius: 0.75rem;
  background: var(--surface);
}
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 3rem;
  padding: 0 1.5rem;
  border: 1px solid var(--action);
  border-radius: 0.75rem;
  background: var(--action);
  color: #fff;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  background: var(--surface);
  color: var(--action);
}
.muted {
  color: var(--secondary);
}
.error {
  color: var(--danger);
}
