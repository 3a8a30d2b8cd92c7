body:has(.project, .all-photos) {
  --content-width: 64rem;
}
p,
figure {
  margin: 0;
}
.greeting {
  display: flex;
  align-items: center;
  flex-wrap: wrap;
  gap: 0.75rem;
  margin: 0.25rem 0 1rem;
}
.greeting > div {
  flex: 1 1 9rem;
  max-width: 100%;
  overflow-wrap: break-word;
}
.greeting h1 {
  margin: 0;
}
.greeting .button {
  flex: none;
  padding: 0 1rem;
}
/* A link to #messages leaves the masthead in view when no card is above the conversation. */
.conversation:only-child {
  scroll-margin-top: 100vh;
}
@media (min-width: 50rem) {
  .greeting .button {
    display: none;
  }
  .columns {
    display: flex;
    align-items: flex-start;
    gap: 0.75rem;
  }
  .project {
    flex: 2;
    min-width: 0;
  }
  .conversation {
    flex: 3;
    scroll-margin-top: 100vh;
  }
}
.visit-time {
  color: var(--action);
  font-size: 1.125rem;
  font-weight: 600;
}
.pill {
  display: inline-block;
  padding: 0.125rem 0.5rem;
  border-radius: 1rem;
  background: var(--tint);
  color: var(--action);
  font-size: 0.75rem;
  font-weight: 600;
}
.pill.waiting {
  background: #fef3c7;
  color: #78350f;
}
.steps {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem;
  margin: 0.75rem 0;
  padding: 0;
  list-style: none;
}
.steps li {
  flex: 1;
  color: var(--secondary);
  font-size: 0.75rem;
  overflow-wrap: normal;
}
.steps li::before {
  content: '';
  display: block;
  height: 0.375rem;
  margin-bottom: 0.25rem;
  border-radius: 1rem;
  background: var(--border);
}
.steps .reached::before {
  background: var(--action);
}
.steps [aria-current='step'] {
  color: var(--action);
  font-weight: 700;
}
.document {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-height: 3rem;
  padding: 0.5rem 0;
  color: var(--title);
  text-decoration: none;
}
.document + .document {
  border-top: 1px solid var(--border);
}
.document > span {
  flex: 1;
}
.document b {
  white-space: nowrap;
}
.document::after {
  content: '';
  width: 0.5rem;
  height: 0.5rem;
  border: solid var(--action);
  border-width: 2px 2px 0 0;
  rotate: 45deg;
}
.more {
  display: block;
  padding: 0.75rem;
  font-weight: 600;
  text-align: center;
}
.gallery {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(45%, 1fr));
  gap: 0.5rem;
}
.all-photos .gallery {
  grid-template-columns: repeat(auto-fill, minmax(min(16rem, 100%), 1fr));
  gap: 1rem;
}
/* Not cropped, because an arrow or a circle can be at the edge. */
.gallery img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 0.5rem;
  background: var(--page);
  object-fit: contain;
}
.gallery figcaption {
  margin-top: 0.25rem;
  color: var(--secondary);
  font-size: 0.875rem;
}
.project figcaption {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.thumbnails {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem;
}
.thumbnails img {
  display: block;
  width: 5rem;
  aspect-ratio: 1;
  border-radius: 0.5rem;
  object-fit: cover;
}
.thumbnails :only-child img {
  width: 10rem;
  max-width: 100%;
}
/* A reversed column opens scrolled to the newest message, with no script. */
.message-scroller {
  display: flex;
  flex-direction: column-reverse;
  max-height: 55vh;
  overflow-y: auto;
}
.messages,
.bubble {
  display: flex;
  flex-direction: column;
  gap: 0.5rem;
}
.bubble {
  gap: 0.25rem;
  max-width: 85%;
  padding: 0.625rem 0.875rem;
  border-radius: 1rem;
}
.bubble p {
  white-space: pre-wrap;
}
.bubble small {
  font-size: 0.75rem;
}
.bubble .document {
  padding: 0.25rem 0.75rem;
  border-radius: 0.5rem;
  background: var(--surface);
}
.from-user {
  align-self: flex-start;
  border-bottom-left-radius: 0.125rem;
  background: var(--page);
}
.from-user small {
  color: var(--secondary);
}
.from-customer {
  align-self: flex-end;
  border-bottom-right-radius: 0.125rem;
  background: var(--action);
  color: #fff;
}
.reply {
  margin-top: 1rem;
  border-top: 1px solid var(--border);
}
.reply textarea {
  display: block;
  resize: vertical;
}
.reply .button {
  width: 100%;
  margin-top: 1rem;
}
.result {
  margin-top: 0.75rem;
  padding: 0.75rem;
  border-radius: 0.5rem;
  font-weight: 500;
}
.sent,
.pill.settled {
  background: #d1fae5;
  color: #065f46;
}
.refused {
  background: #fee2e2;
  color: #991b1b;
}
