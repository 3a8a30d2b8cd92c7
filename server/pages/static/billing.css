.document-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: space-between;
  gap: 0 0.75rem;
  margin-bottom: 0.75rem;
}
.document-heading span {
  white-space: nowrap;
}
.document-status {
  margin: 0;
  padding: 0.125rem 0.625rem;
  border-radius: 1rem;
  background: #f3f4f6;
  color: #374151;
  font-size: 0.875rem;
  font-weight: 600;
}
.document-status:is(.unpaid, .partly_paid, .sent) {
  background: #fef3c7;
  color: #78350f;
}
.document-status:is(.paid, .signed) {
  background: #d1fae5;
  color: #065f46;
}
.document-status:is(.overdue, .void, .declined) {
  background: #fee2e2;
  color: #991b1b;
}
.document-facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  gap: 0.75rem;
  margin: 0.75rem 0;
}
.document-facts dt,
.amount-rows small {
  display: block;
  color: var(--secondary);
  font-size: 0.875rem;
}
.document-facts dd,
.amount-rows dd {
  margin: 0;
  color: var(--title);
  font-weight: 600;
}
.document-note {
  white-space: pre-line;
}
.document-photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(6rem, 1fr));
  gap: 0.5rem;
  margin: 0.75rem 0;
}
.document-photos img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 0.5rem;
  object-fit: cover;
}
.document-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
  margin-top: 0.75rem;
}
.document-actions .button {
  flex: 1 1 auto;
}
.document-decline summary {
  padding: 0.75rem 0;
  color: var(--action);
  font-weight: 600;
  cursor: pointer;
}
.amount-rows {
  margin: 0;
}
.amount-rows div {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 0 1rem;
  padding: 0.5rem 0;
  border-top: 1px solid var(--border);
}
.amount-rows dt {
  flex: 1 1 6rem;
}
.amount-total {
  color: var(--title);
  font-size: 1.25rem;
  font-weight: 700;
}
