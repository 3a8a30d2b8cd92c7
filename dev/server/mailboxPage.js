// Shows the mail catcher's messages at /dev/mail.
import { Eta } from 'eta';
import { renderTemplate } from '../../server/pages/templates.js';

export const MAILBOX_PATH = '/dev/mail';

const MAILBOX_TEMPLATE = `
<h1>Caught mail</h1>
<% if (it.messages.length === 0) { %><p class="card">No mail yet. Send a quote, then reload this page.</p><% } %>
<% for (const message of it.messages) { %>
  <article class="card">
    <h2><%= message.subject %></h2>
    <p class="muted">To <%= message.to.text %> from <%= message.from.text %></p>
    <% for (const line of message.text.split(/\\n+/)) { %>
      <% const [, label, url] = /^(.*): (https?:\\S+)$/.exec(line) ?? []; %>
      <p><% if (url) { %><a class="button" href="<%= url %>"><%= label %></a><% } else { %><%= line %><% } %></p>
    <% } %>
    <% message.attachments.forEach((attachment, attachmentIndex) => { %>
      <p><a href="${MAILBOX_PATH}/<%= message.index %>/<%= attachmentIndex %>"><%= attachment.filename %></a></p>
    <% }) %>
  </article>
<% } %>`;

export const registerMailboxPage = async (app, { messages }) => {
  app.get(MAILBOX_PATH, (request, reply) => {
    const newestFirst = messages
      .map((message, index) => ({ ...message, index }))
      .reverse();
    const body = new Eta().renderString(MAILBOX_TEMPLATE, {
      messages: newestFirst,
    });
    return reply
      .type('text/html; charset=utf-8')
      .send(renderTemplate('pages/layout', { title: 'Caught mail', body }));
  });

  app.get(
    `${MAILBOX_PATH}/:messageIndex/:attachmentIndex`,
    ({ params }, reply) => {
      const attachment =
        messages[params.messageIndex]?.attachments[params.attachmentIndex];
      return attachment
        ? reply.type(attachment.contentType).send(attachment.content)
        : reply.code(404).send();
    },
  );
};
