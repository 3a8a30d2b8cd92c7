ul {
  margin: 0;
  padding-left: 1.25rem;
}
li + li {
  margin-top: 0.5rem;
}
.card > :last-child {
  margin-bottom: 0;
}
.button {
  width: 100%;
  margin-top: 1rem;
}
.button.destructive {
  border-color: var(--danger);
  background: var(--danger);
}
